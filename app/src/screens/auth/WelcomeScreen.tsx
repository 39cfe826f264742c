import type { Session } from '@bedside/contract';
import { LIMITS } from '@bedside/contract/limits';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Brand } from '../../components/account/Brand';
import { Disclaimer } from '../../components/account/Disclaimer';
import { ProviderButtons } from '../../components/account/ProviderButtons';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field, FieldError } from '../../components/Field';
import { FailureNotice } from '../../components/Notice';
import { FormBody, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Segmented, Tick } from '../../components/Toggles';
import { Touchable } from '../../components/Touchable';
import { layout, space } from '../../constants/theme';
import type { ScreenProps } from '../../navigation/routes';
import { useSession } from '../../store/currentUser';
import { queries } from '../../store/queries';
import { beginSession, signInWithPassword } from '../../store/session';
import { fieldErrors, hasErrors, signInSchema, signUpSchema } from '../../utils/validation';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const server = useQuery(queries.serverInfo).data;
  const passwordInput = useRef<TextInput>(null);
  const [mode, setMode] = useState<'signUp' | 'signIn'>(
    useSession.getState().returning ? 'signIn' : 'signUp',
  );
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [ticked, setTicked] = useState(false);
  const [submitted, setSubmitted] = useState(false);

  // The tick counts only if the whole disclaimer, which depends on the server, was on show.
  const enter = (session: Session): Promise<void> =>
    beginSession(session, { acceptsDisclaimer: ticked && server !== undefined });
  const entry = useMutation({
    mutationFn: async () =>
      enter(await signInWithPassword(mode, { email: email.trim(), password })),
  });

  const signingUp = mode === 'signUp';
  const problems = fieldErrors(signingUp ? signUpSchema : signInSchema, { email, password });
  if (signingUp && !ticked) problems.disclaimer = t('disclaimer.required');
  const errors = submitted ? problems : {};

  function submit(): void {
    setSubmitted(true);
    if (!hasErrors(problems) && !entry.isPending) entry.mutate();
  }

  return (
    <Screen plain offlineMessage={t('failure.offline')}>
      <FormBody>
        <View style={[layout.looseStack, styles.form]}>
          <Brand message={t('auth.tagline')} />
          <Segmented
            role="tab"
            label={t('auth.modes')}
            options={[
              { value: 'signUp', label: t('auth.newHere') },
              { value: 'signIn', label: t('auth.returning') },
            ]}
            value={mode}
            onChange={(next) => {
              setMode(next);
              setSubmitted(false);
              entry.reset();
            }}
          />
          <Field
            label={t('auth.email')}
            icon="mail"
            value={email}
            error={errors.email}
            onChangeText={setEmail}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="next"
            onSubmitEditing={() => passwordInput.current?.focus()}
          />
          <Field
            ref={passwordInput}
            secureTextEntry
            label={t('auth.password')}
            aside={
              signingUp ? t('auth.passwordHelp', { count: LIMITS.passwordMinLength }) : undefined
            }
            icon="keyRound"
            value={password}
            error={errors.password}
            onChangeText={setPassword}
            autoComplete={signingUp ? 'new-password' : 'current-password'}
            autoCapitalize="none"
            enterKeyHint="go"
            onSubmitEditing={submit}
          />
          <Card style={styles.disclaimer}>
            <Disclaimer />
            <Touchable
              role="checkbox"
              aria-checked={ticked}
              onPress={() => setTicked(!ticked)}
              style={layout.row}
            >
              <Tick checked={ticked} />
              <Text variant="control" style={layout.fill}>
                {t('disclaimer.accept')}
              </Text>
            </Touchable>
            {errors.disclaimer !== undefined && <FieldError message={errors.disclaimer} />}
          </Card>
          <FailureNotice error={entry.error} />
          <Button label={t(`auth.${mode}`)} busy={entry.isPending} onPress={submit} />
          {!signingUp && server?.passwordReset && (
            <Button
              kind="link"
              label={t('auth.forgotPassword')}
              onPress={() => navigation.navigate('ResetPassword')}
            />
          )}
          <ProviderButtons providers={server?.providers ?? []} onSession={enter} />
        </View>
      </FormBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { width: '100%', maxWidth: 420, margin: 'auto', paddingHorizontal: space.sm },
  disclaimer: { gap: space.xs, paddingBottom: space.sm },
});
