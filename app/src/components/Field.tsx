import {
  startTransition,
  useOptimistic,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { LIMITS } from '@bedside/contract/limits';
import { inputText, layout, radius, size, space, themedStyles, useTheme } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { IconButton } from './Touchable';

interface InputProps extends TextInputProps {
  label: string;
  icon?: IconName;
  invalid?: boolean;
  compact?: boolean;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

function Input({
  label,
  icon,
  invalid,
  compact,
  trailing,
  onFocus,
  onBlur,
  ...rest
}: InputProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {icon && <Icon name={icon} size={compact ? 18 : 20} />}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.secondary}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, compact && styles.compact, rest.multiline && styles.multiline]}
      />
      {trailing}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <Text role="alert" variant="caption" color="error">
      {message}
    </Text>
  );
}

export interface FieldProps extends Omit<InputProps, 'invalid' | 'compact'> {
  error?: string;
  help?: string;
  /** Set opposite the label, as a character count is. */
  aside?: string;
}

export function Field({
  error,
  help,
  aside,
  secureTextEntry,
  trailing,
  ...input
}: FieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [revealed, setRevealed] = useState(false);
  const problem = error !== undefined && <FieldError message={error} />;
  const eye = secureTextEntry && (
    <IconButton
      icon={revealed ? 'eyeOff' : 'eye'}
      label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
      color="secondary"
      iconSize={20}
      onPress={() => setRevealed(!revealed)}
    />
  );
  return (
    <View style={styles.field}>
      <View style={layout.spread}>
        <Text variant="control" weight="600" style={layout.shrink}>
          {input.label}
        </Text>
        {aside !== undefined && (
          <Text variant="small" color="secondary">
            {aside}
          </Text>
        )}
      </View>
      {/* Under a tall field, the error could be off the screen. */}
      {input.multiline && problem}
      <Input
        {...input}
        invalid={error !== undefined}
        secureTextEntry={secureTextEntry && !revealed}
        trailing={eye || trailing}
      />
      {!input.multiline && problem}
      {error === undefined && help !== undefined && (
        <Text variant="caption" color="secondary">
          {help}
        </Text>
      )}
    </View>
  );
}

interface SearchProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

/** A keystroke redraws only the field. The screen follows in short slices. */
export function SearchField({ label, value, onChangeText }: SearchProps): ReactElement {
  const { t } = useTranslation();
  const [typed, showTyped] = useOptimistic(value);

  function type(text: string): void {
    startTransition(() => {
      showTyped(text);
      onChangeText(text);
    });
  }

  return (
    <Input
      compact
      role="searchbox"
      icon="search"
      label={label}
      placeholder={label}
      value={typed}
      onChangeText={type}
      maxLength={LIMITS.searchLength}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        typed !== '' && (
          <IconButton
            icon="x"
            label={t('common.clearSearch')}
            color="secondary"
            iconSize={18}
            onPress={() => type('')}
          />
        )
      }
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 0.5px ${colors.accent}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 0.5px ${colors.error}` },
  input: {
    ...inputText,
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    padding: 0,
    color: colors.text,
  },
  compact: { minHeight: size.target },
  multiline: {
    height: 180,
    lineHeight: 23,
    paddingVertical: space.md,
    paddingRight: space.sm,
    textAlignVertical: 'top',
  },
}));
