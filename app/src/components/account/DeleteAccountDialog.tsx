import { DELETE_CONFIRMATION } from '@bedside/contract/limits';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteAccount } from '../../store/session';
import { showToast } from '../../utils/toast';
import { Dialog } from '../Dialog';
import { Field } from '../Field';
import { Notice } from '../Notice';

export function DeleteAccountDialog({ onCancel }: { onCancel(): void }): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast('success', t('deletion.done'), t('deletion.subscription')),
  });
  return (
    <Dialog
      destructive
      title={t('deletion.question')}
      message={t('deletion.body')}
      confirmLabel={t('deletion.confirm')}
      disabled={typed.trim() !== DELETE_CONFIRMATION}
      write={deletion}
      onConfirm={() => deletion.mutate()}
      onCancel={onCancel}
    >
      <Notice tone="warning" icon="creditCard" message={t('deletion.subscription')} />
      <Field
        label={t('deletion.field', { word: DELETE_CONFIRMATION })}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
    </Dialog>
  );
}
