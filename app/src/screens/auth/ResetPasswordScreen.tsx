import { LIMITS } from '@bedside/contract/limits';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { NewPasswordField } from '../../components/account/NewPasswordField';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Header } from '../../components/Header';
import { FailureNotice } from '../../components/Notice';
import { FormBody, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { requestReset, resetPassword } from '../../services/accounts';
import { beginSession } from '../../store/session';
import { showToast } from '../../utils/toast';
import { useForm } from '../../utils/useForm';
import { resetRequestSchema, resetSchema } from '../../utils/validation';

export function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const [sentTo, setSentTo] = useState<string>();
  const form = useForm(resetRequestSchema, { email: '' }, async ({ email }) => {
    await requestReset({ email });
    setSentTo(email.trim());
  });
  const onBack = sentTo ? () => setSentTo(undefined) : undefined;
  return (
    <Screen
      plain
      header={<Header title={t('password.reset')} onBack={onBack} />}
      offlineMessage={t('failure.offline')}
    >
      {sentTo ? (
        <CodeForm email={sentTo} />
      ) : (
        <FormBody>
          <Text color="secondary">{t('password.resetHelp')}</Text>
          <Field
            {...form.field('email')}
            label={t('auth.email')}
            icon="mail"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={form.submit}
          />
          <FailureNotice error={form.write.error} />
          <Button
            label={t('password.sendCode')}
            busy={form.write.isPending}
            onPress={form.submit}
          />
        </FormBody>
      )}
    </Screen>
  );
}

function CodeForm({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const passwordInput = useRef<TextInput>(null);
  const form = useForm(resetSchema, { code: '', password: '' }, async (values) => {
    await beginSession(await resetPassword({ email, ...values }));
    showToast('success', t('password.changed'), t('password.changedHelp'));
  });
  const resend = useMutation({
    mutationFn: () => requestReset({ email }),
    onSuccess: () => showToast('success', t('password.resent'), t('password.resentHelp')),
  });
  return (
    <FormBody>
      <Text role="status" color="secondary">
        {t('password.codeSent', { email, minutes: LIMITS.resetCodeMinutes })}
      </Text>
      <Field
        {...form.field('code')}
        label={t('password.code')}
        aside={t('password.codeHelp', { count: LIMITS.resetCodeLength })}
        icon="mail"
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="next"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <NewPasswordField
        {...form.field('password')}
        ref={passwordInput}
        onSubmitEditing={form.submit}
      />
      <FailureNotice error={form.write.error} />
      <Button
        label={t('password.saveAndSignIn')}
        busy={form.write.isPending}
        onPress={form.submit}
      />
      <FailureNotice error={resend.error} />
      <Button
        kind="link"
        label={t('password.resend')}
        busy={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </FormBody>
  );
}
