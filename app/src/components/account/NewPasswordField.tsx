import { LIMITS } from '@bedside/contract/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from '../Field';

export function NewPasswordField(props: Omit<FieldProps, 'label'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Field
      secureTextEntry
      label={t('password.new')}
      aside={t('auth.passwordHelp', { count: LIMITS.passwordMinLength })}
      icon="keyRound"
      autoComplete="new-password"
      autoCapitalize="none"
      enterKeyHint="go"
      {...props}
    />
  );
}
