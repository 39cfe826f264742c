import type { Attempt, Named } from '@bedside/contract';
import { useQuery } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { layout, radius, space, themedStyles, useTheme } from '../../constants/theme';
import { haptics } from '../../services/haptics';
import { useExamine } from '../../store/attemptActions';
import { queries } from '../../store/queries';
import { Loaded } from '../EmptyState';
import { Icon } from '../Icon';
import { FailureNotice } from '../Notice';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function ExamineSheet({
  attempt,
  onClose,
}: {
  attempt: Attempt;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const catalogue = useQuery(queries.catalogue);
  return (
    <Sheet
      title={t('examine.title')}
      message={t('examine.help')}
      closeLabel={t('common.done')}
      onClose={onClose}
    >
      <Loaded query={catalogue}>
        {({ examSystems }) =>
          examSystems.map((system) => (
            <System
              key={system.id}
              attemptId={attempt.id}
              system={system}
              finding={attempt.exams.find(({ systemId }) => systemId === system.id)?.text}
            />
          ))
        }
      </Loaded>
    </Sheet>
  );
}

interface SystemProps {
  attemptId: string;
  system: Named;
  finding: string | undefined;
}

const System = memo(function System({ attemptId, system, finding }: SystemProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const examine = useExamine(attemptId);
  const examined = finding !== undefined;
  return (
    <View style={[styles.system, examined && styles.examined]}>
      <Touchable
        aria-expanded={examined}
        onPress={() => examined || examine.mutate(system.id, { onSuccess: haptics.choice })}
        style={layout.spread}
      >
        <Text weight={examined ? '600' : '500'} style={layout.fill}>
          {system.name}
        </Text>
        {examine.isPending ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
        ) : (
          <Icon name={examined ? 'circleCheck' : 'plus'} size={18} color="accent" />
        )}
      </Touchable>
      {(examined || examine.isError) && (
        <View role="status" style={styles.finding}>
          {examined ? <Text>{finding}</Text> : <FailureNotice error={examine.error} />}
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  system: {
    paddingHorizontal: 14,
    paddingVertical: 2,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  examined: { borderColor: colors.brand, backgroundColor: colors.accentTint },
  finding: { paddingBottom: space.md },
}));
