import type { Attempt } from '@bedside/contract';
import { LIMITS } from '@bedside/contract/limits';
import {
  memo,
  startTransition,
  useCallback,
  useDeferredValue,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { HintButton } from '../../components/attempt/HintButton';
import { OpenAttempt, useGoToStep } from '../../components/attempt/OpenAttempt';
import { Button } from '../../components/Button';
import { Composer } from '../../components/consultation/Composer';
import { Conversation } from '../../components/consultation/Conversation';
import { ExamineSheet } from '../../components/consultation/ExamineSheet';
import { FindingsSheet } from '../../components/consultation/FindingsSheet';
import { useReplyEffects } from '../../components/consultation/useReplyEffects';
import { Header } from '../../components/Header';
import { Pill } from '../../components/Pill';
import { Segments } from '../../components/Progress';
import { Footer, Screen } from '../../components/Screen';
import { IconButton } from '../../components/Touchable';
import { layout, radius, themedStyles } from '../../constants/theme';
import type { ScreenProps } from '../../navigation/routes';
import type { QueuedQuestion } from '../../store/messageQueue';
import { useUnsent } from '../../store/outbox';
import { setReadAloud, usePreferences } from '../../store/preferences';
import { questionCount, speakerName } from '../../utils/attempt';
import { dotted, familiarName } from '../../utils/format';

export function ConsultationScreen({ route }: ScreenProps<'Consultation'>): ReactElement {
  return (
    <OpenAttempt attemptId={route.params.attemptId} step="consultation">
      {(attempt) => <LiveConsultation attempt={attempt} />}
    </OpenAttempt>
  );
}

interface Props {
  attempt: Attempt;
  queued: QueuedQuestion[];
}

/** Questions and replies are drawn in short slices, so that they never hold up the next keystroke. */
function LiveConsultation({ attempt }: Pick<Props, 'attempt'>): ReactElement {
  const queued = useUnsent(attempt.id);
  const shown = useDeferredValue(useMemo(() => ({ attempt, queued }), [attempt, queued]));
  return <Consultation {...shown} />;
}

const Consultation = memo(function Consultation({ attempt, queued }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const goTo = useGoToStep(attempt.id);

  const readAloud = usePreferences((preferences) => preferences.readAloud);
  const [sheet, setSheet] = useState<'findings' | 'examine' | null>(null);
  const examine = useCallback(() => startTransition(() => setSheet('examine')), []);
  useReplyEffects(attempt.id);

  // A question whose reply was lost can already be in the attempt while it is still queued.
  const unsent = useMemo(
    () => queued.filter(({ id }) => !attempt.messages.some((message) => message.id === id)),
    [queued, attempt.messages],
  );
  const turnsLeft =
    LIMITS.turnsPerAttempt -
    questionCount(attempt) -
    unsent.filter(({ state }) => state !== 'refused').length;

  const { case: briefing, messages, exams, hints } = attempt;
  const { patient, findingCount: total } = briefing;
  const uncovered = attempt.uncoveredFindingIds.length;
  const name = familiarName(speakerName(briefing));

  const header = (
    <>
      <Header title={patient.name} subtitle={dotted(patient.age, t('consultation.fictional'))}>
        <Pill
          icon="listChecks"
          label={`${uncovered}/${total}`}
          aria-label={t('findings.counter', { uncovered, total })}
          onPress={() => startTransition(() => setSheet('findings'))}
        />
        <HintButton attempt={attempt} closeLabel={t('hints.backTo', { name })} />
      </Header>
      <Segments value={uncovered} max={total} />
    </>
  );

  return (
    <Screen plain aboveKeyboard header={header} offlineMessage={t('offline.chatBanner')}>
      <Divider />
      <Conversation {...{ briefing, messages, exams, hints, unsent }} onExamine={examine} />
      <Footer>
        <View style={layout.row}>
          <IconButton
            role="switch"
            aria-checked={readAloud}
            icon={readAloud ? 'volume2' : 'volumeX'}
            iconSize={20}
            color={readAloud ? 'accent' : 'secondary'}
            label={t('consultation.readAloud')}
            onPress={() => setReadAloud(!readAloud)}
            style={[styles.speaker, readAloud && styles.speakerOn]}
          />
          <Button
            compact
            kind="secondary"
            icon="stethoscope"
            label={t('consultation.examine')}
            onPress={examine}
          />
          <Button
            compact
            kind="tinted"
            label={t('consultation.next')}
            shortLabel={t('consultation.nextShort')}
            onPress={() => goTo('investigations')}
            style={layout.fill}
          />
        </View>
        <Composer attemptId={attempt.id} name={name} turnsLeft={turnsLeft} />
      </Footer>
      {sheet === 'findings' && <FindingsSheet attempt={attempt} onClose={() => setSheet(null)} />}
      {sheet === 'examine' && <ExamineSheet attempt={attempt} onClose={() => setSheet(null)} />}
    </Screen>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  speaker: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  speakerOn: { borderColor: colors.brand, backgroundColor: colors.accentTint },
}));
