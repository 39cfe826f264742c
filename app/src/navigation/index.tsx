import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Spinner } from '../components/EmptyState';
import { useTheme } from '../constants/theme';
import * as screens from '../screens';
import { useSession } from '../store/currentUser';
import { linkingFor, type RootParams } from './routes';
import { sceneLayout, STACK_OPTIONS } from './scene';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootParams>();

export function Navigation(): ReactElement {
  const { t } = useTranslation();
  const { dark, colors } = useTheme();
  const ready = useSession((session) => session.ready);
  const signedIn = useSession((session) => session.user !== null);
  const accepted = useSession((session) => Boolean(session.user?.disclaimerAcceptedAt));
  const linking = useMemo(() => linkingFor(signedIn ? 'Tabs' : 'Welcome'), [signedIn]);
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, primary: colors.accent, background: colors.page } };
  }, [dark, colors]);

  if (!ready) return <Spinner />;
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{
        formatter: (options) => [options?.title, t('common.appName')].filter(Boolean).join(' · '),
      }}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={sceneLayout}>
        {!signedIn && (
          <>
            <Stack.Screen name="Welcome" component={screens.WelcomeScreen} />
            <Stack.Screen
              name="ResetPassword"
              component={screens.ResetPasswordScreen}
              options={{ title: t('password.reset') }}
            />
          </>
        )}
        {signedIn && !accepted && (
          <Stack.Screen name="Disclaimer" component={screens.DisclaimerScreen} />
        )}
        {accepted && (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen
              name="Briefing"
              component={screens.BriefingScreen}
              options={{ title: t('briefing.title') }}
            />
            <Stack.Screen
              name="Consultation"
              component={screens.ConsultationScreen}
              options={{ title: t('consultation.title') }}
            />
            <Stack.Screen
              name="Investigations"
              component={screens.InvestigationsScreen}
              options={{ title: t('investigations.title') }}
            />
            <Stack.Screen
              name="Results"
              component={screens.ResultsScreen}
              options={{ title: t('results.title') }}
            />
            <Stack.Screen
              name="Decision"
              component={screens.DecisionScreen}
              options={{ title: t('decision.title') }}
            />
            <Stack.Screen
              name="Scorecard"
              component={screens.ScorecardScreen}
              options={{ title: t('scorecard.title') }}
            />
            <Stack.Screen
              name="Compare"
              component={screens.CompareScreen}
              options={{ title: t('compare.title') }}
            />
            <Stack.Screen
              name="Paywall"
              component={screens.PaywallScreen}
              options={{ title: t('paywall.title') }}
            />
            <Stack.Screen
              name="ChangePassword"
              component={screens.ChangePasswordScreen}
              options={{ title: t('settings.changePassword') }}
            />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
