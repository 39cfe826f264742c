import type { PlanId } from '@bedside/contract/plans';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createLocalBilling, type SandboxBehaviour } from '../services/billing/local';
import { claimHeldPurchases, storeBilling } from '../services/billing/store';
import type { Billing, BillingOutcome, Offer } from '../services/billing/types';
import { useSession } from './currentUser';
import { updateUser } from './session';

/** `sandbox` is how the local store should behave, or null on a server that takes real money. */
function billingFor(sandbox: SandboxBehaviour | null): Billing {
  return sandbox ? createLocalBilling(sandbox) : storeBilling;
}

export async function recoverPurchases(): Promise<void> {
  if (useSession.getState().user?.tier !== 'free') return;
  const user = await claimHeldPurchases();
  if (user) await updateUser(user);
}

export function useOffers(sandbox: SandboxBehaviour | null): UseQueryResult<Offer[]> {
  return useQuery({
    queryKey: ['offers', sandbox !== null],
    queryFn: () => billingFor(sandbox).getOffers(),
    meta: { fleeting: true },
  });
}

export function usePurchase(
  sandbox: SandboxBehaviour | null,
): UseMutationResult<BillingOutcome, Error, PlanId | 'restore'> {
  return useMutation({
    async mutationFn(choice) {
      const billing = billingFor(sandbox);
      const outcome = await (choice === 'restore' ? billing.restore() : billing.purchase(choice));
      if (outcome.status === 'granted') await updateUser(outcome.user);
      return outcome;
    },
  });
}
