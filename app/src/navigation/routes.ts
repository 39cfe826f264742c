import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Step } from '@bedside/contract';

export type TabParams = { Library: undefined; History: undefined; Settings: undefined };

export type ReviewView = 'scorecard' | 'transcript';

export type RootParams = {
  Welcome: undefined;
  ResetPassword: undefined;
  Disclaimer: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Briefing: { caseId: string };
  Consultation: { attemptId: string };
  Investigations: { attemptId: string };
  Results: { attemptId: string };
  Decision: { attemptId: string };
  Scorecard: { attemptId: string; view?: ReviewView };
  Compare: { caseId: string; first?: string; second?: string };
  Paywall: undefined;
  ChangePassword: undefined;
};

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;
export type RootNavigation = NativeStackNavigationProp<RootParams>;

export const STEP_SCREENS = {
  consultation: 'Consultation',
  investigations: 'Investigations',
  results: 'Results',
  decision: 'Decision',
} as const satisfies Record<Step, keyof RootParams>;

/** Each screen has an address, so that reload and Back keep the learner's place. */
export function linkingFor(firstScreen: 'Tabs' | 'Welcome'): LinkingOptions<RootParams> {
  return {
    prefixes: ['bedside://'],
    config: {
      initialRouteName: firstScreen,
      screens: {
        Welcome: 'welcome',
        ResetPassword: 'reset-password',
        Disclaimer: 'disclaimer',
        Tabs: { screens: { Library: '', History: 'history', Settings: 'settings' } },
        Briefing: 'cases/:caseId',
        Compare: 'cases/:caseId/compare',
        Consultation: 'attempts/:attemptId/consultation',
        Investigations: 'attempts/:attemptId/investigations',
        Results: 'attempts/:attemptId/results',
        Decision: 'attempts/:attemptId/decision',
        Scorecard: 'attempts/:attemptId/review',
        Paywall: 'standard',
        ChangePassword: 'settings/password',
      },
    },
  };
}
