import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteAccountDialog } from '../../components/account/DeleteAccountDialog';
import { Disclaimer } from '../../components/account/Disclaimer';
import { SwitchRow } from '../../components/account/SwitchRow';
import { Card, Panel, Section } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { TabHeader } from '../../components/Header';
import { FailureNotice, Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Body, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { RootNavigation } from '../../navigation/routes';
import { openSubscriptionSettings } from '../../services/billing/store';
import { useUser } from '../../store/currentUser';
import { useUnsent } from '../../store/outbox';
import { setReadAloud, usePreferences } from '../../store/preferences';
import { queries } from '../../store/queries';
import { setReminder, signOut } from '../../store/session';

export function SettingsScreen(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const user = useUser();
  const readAloud = usePreferences((preferences) => preferences.readAloud);
  const unsent = useUnsent().length;
  const isSandbox = useQuery(queries.serverInfo).data?.sandboxPurchases;
  const [dialog, setDialog] = useState<'signOut' | 'delete' | null>(null);
  const reminder = useMutation({ mutationFn: setReminder });
  const manage = useMutation({ mutationFn: async () => !isSandbox && openSubscriptionSettings() });
  if (!user) return null;

  return (
    <Screen header={<TabHeader title={t('settings.title')} subtitle={user.email} />}>
      <Body>
        <Section title={t('settings.plan')}>
          <Panel>
            <Row
              icon="shieldCheck"
              title={t(`settings.tier.${user.tier}`)}
              subtitle={t(`settings.tierHelp.${user.tier}`)}
            />
            {user.tier === 'free' && (
              <Row
                icon="lockOpen"
                title={t('settings.upgrade')}
                onPress={() => navigation.navigate('Paywall')}
              />
            )}
            <Row
              icon="creditCard"
              title={t('settings.manage')}
              busy={manage.isPending}
              onPress={() => manage.mutate()}
            />
          </Panel>
          {(manage.data === false || manage.isError) && (
            <Notice
              message={t(isSandbox ? 'settings.manageSandbox' : 'settings.manageElsewhere')}
            />
          )}
        </Section>

        <Section title={t('settings.practice')}>
          <Panel>
            <SwitchRow
              icon="bell"
              title={t('settings.reminder')}
              subtitle={t('settings.reminderHelp')}
              busy={reminder.isPending}
              value={user.reminderOn}
              onChange={(on) => reminder.mutate(on)}
            />
            <SwitchRow
              icon="volume2"
              title={t('consultation.readAloud')}
              value={readAloud}
              onChange={setReadAloud}
            />
          </Panel>
          {(reminder.data === 'denied' || reminder.data === 'unavailable') && (
            <Notice tone="warning" message={t(`settings.reminderProblem.${reminder.data}`)} />
          )}
          <FailureNotice error={reminder.error} />
        </Section>

        <Section title={t('settings.disclaimer')}>
          <Card>
            <Disclaimer />
          </Card>
        </Section>

        <Section title={t('settings.account')}>
          <Panel>
            {user.hasPassword && (
              <Row
                icon="keyRound"
                tone="secondary"
                title={t('settings.changePassword')}
                onPress={() => navigation.navigate('ChangePassword')}
              />
            )}
            <Row
              icon="logOut"
              tone="secondary"
              title={t('settings.signOut')}
              onPress={() => (unsent > 0 ? setDialog('signOut') : void signOut())}
            />
            <Row
              icon="trash2"
              tone="error"
              title={t('deletion.title')}
              onPress={() => setDialog('delete')}
            />
          </Panel>
          <Text variant="small" color="secondary" align="center">
            {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
          </Text>
        </Section>
      </Body>

      {dialog === 'signOut' && (
        <Dialog
          destructive
          title={t('settings.signOutTitle')}
          message={t('settings.signOutUnsent', { count: unsent })}
          confirmLabel={t('settings.signOut')}
          onConfirm={() => void signOut()}
          onCancel={() => setDialog(null)}
        />
      )}
      {dialog === 'delete' && <DeleteAccountDialog onCancel={() => setDialog(null)} />}
    </Screen>
  );
}
