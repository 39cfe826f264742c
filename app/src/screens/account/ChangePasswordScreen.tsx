import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { NewPasswordField } from '../../components/account/NewPasswordField';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Header } from '../../components/Header';
import { FailureNotice } from '../../components/Notice';
import { FormBody, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { changePassword } from '../../services/accounts';
import { showToast } from '../../utils/toast';
import { useForm } from '../../utils/useForm';
import { passwordChangeSchema } from '../../utils/validation';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const newPasswordInput = useRef<TextInput>(null);
  const form = useForm(
    passwordChangeSchema,
    { currentPassword: '', password: '' },
    async (values) => {
      await changePassword(values);
      showToast('success', t('password.changed'), t('password.changedHelp'));
      if (navigation.isFocused()) navigation.goBack();
    },
  );
  return (
    <Screen
      plain
      header={<Header title={t('settings.changePassword')} />}
      offlineMessage={t('failure.offline')}
    >
      <FormBody>
        <Text color="secondary">{t('password.changeHelp')}</Text>
        <Field
          {...form.field('currentPassword')}
          secureTextEntry
          label={t('password.current')}
          icon="lock"
          autoComplete="current-password"
          autoCapitalize="none"
          enterKeyHint="next"
          onSubmitEditing={() => newPasswordInput.current?.focus()}
        />
        <NewPasswordField
          {...form.field('password')}
          ref={newPasswordInput}
          onSubmitEditing={form.submit}
        />
        <FailureNotice error={form.write.error} />
        <Button label={t('password.save')} busy={form.write.isPending} onPress={form.submit} />
      </FormBody>
    </Screen>
  );
}
