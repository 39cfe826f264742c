import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { layout, radius, space, themedStyles } from '../constants/theme';
import { Button } from './Button';
import { FailureNotice } from './Notice';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  disabled?: boolean;
  /** The write that confirming starts: the dialog shows its progress and its failure. */
  write?: { isPending: boolean; error: unknown };
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
}

/** Open for as long as it is mounted. Built on Modal, since Paper's dialog does not hold focus. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  disabled,
  write,
  onConfirm,
  onCancel,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const busy = write?.isPending ?? false;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => busy || onCancel()}
    >
      <KeyboardAvoidingView behavior="padding" style={[layout.centre, styles.scrim]}>
        <View style={styles.dialog}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text variant="figure" heading={2}>
              {title}
            </Text>
            <Text color="secondary">{message}</Text>
            {children}
            <FailureNotice error={write?.error} />
          </ScrollView>
          <View style={[layout.row, styles.buttons]}>
            <Button
              kind="secondary"
              label={cancelLabel ?? t('common.cancel')}
              disabled={busy}
              onPress={onCancel}
              style={layout.fill}
            />
            <Button
              kind={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              busy={busy}
              disabled={disabled}
              onPress={onConfirm}
              style={layout.fill}
            />
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  dialog: {
    width: '90%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  content: { gap: space.md, padding: space.xl, paddingBottom: space.sm },
  buttons: { padding: space.xl, paddingTop: space.md },
}));
