import type { Provider, Session } from '@bedside/contract';
import FontAwesome from '@expo/vector-icons/FontAwesome';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout, themedStyles, useTheme } from '../../constants/theme';
import { signInWithProvider } from '../../services/providerSignIn';
import { Button } from '../Button';
import { FailureNotice } from '../Notice';
import { Text } from '../Text';

interface Props {
  /** Those that the server has configured. */
  providers: Provider[];
  onSession(session: Session): Promise<void>;
}

/** The "or" rule and a button for each provider. */
export function ProviderButtons({ providers, onSession }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const entry = useMutation({
    async mutationFn(provider: Provider) {
      const session = await signInWithProvider(provider);
      if (session) await onSession(session);
    },
  });
  if (providers.length === 0) return null;

  return (
    <View style={layout.looseStack}>
      <View style={layout.row}>
        <View style={styles.rule} />
        <Text variant="caption" color="secondary">
          {t('providers.or')}
        </Text>
        <View style={styles.rule} />
      </View>
      <FailureNotice error={entry.error} />
      <View style={layout.stack}>
        {providers.map((provider) => (
          <Button
            key={provider}
            kind="secondary"
            label={t(`providers.${provider}`)}
            leading={<FontAwesome aria-hidden name={provider} size={20} color={colors.text} />}
            busy={entry.isPending && entry.variables === provider}
            disabled={entry.isPending && entry.variables !== provider}
            onPress={() => entry.mutate(provider)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
}));
