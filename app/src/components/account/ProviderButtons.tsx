import type { Provider, Session } from '@bedside/contract';
import type { ReactElement } from 'react';

export interface ProviderButtonsProps {
  /** Those that the server has configured. */
  providers: Provider[];
  onSession(session: Session): Promise<void>;
}

/** The "or" rule and a button for each provider. */
export const ProviderButtons: (props: ProviderButtonsProps) => ReactElement | null = () => null;
