import type { Attempt, CaseSummary } from '@bedside/contract';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { STEP_SCREENS, type RootNavigation } from '../../navigation/routes';
import { loadAttempt, useStartAttempt } from '../../store/attemptActions';
import { Badge } from '../Badge';
import { Dialog } from '../Dialog';
import { FailureNotice } from '../Notice';
import { Row } from '../Row';
import { Sheet } from '../Sheet';

/** The choices for a case that has been played before. */
export function CaseSheet({
  summary,
  onClose,
}: {
  summary: CaseSummary;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const [confirming, setConfirming] = useState(false);
  const resume = useMutation({ mutationFn: loadAttempt });
  const restart = useStartAttempt(summary.id);
  const { inProgress, lastAttempt, locked } = summary;

  function play({ id, step }: Attempt): void {
    onClose();
    navigation.navigate(STEP_SCREENS[step], { attemptId: id });
  }

  return (
    <Sheet
      title={summary.title}
      message={t(inProgress ? 'caseSheet.inProgress' : 'caseSheet.played')}
      onClose={onClose}
    >
      {inProgress ? (
        <Row
          boxed
          chosen
          icon="play"
          title={t('caseSheet.resume')}
          subtitle={t('caseSheet.resumeHelp', inProgress)}
          busy={resume.isPending}
          onPress={() => resume.mutate(inProgress.attemptId, { onSuccess: play })}
        />
      ) : (
        <Row
          boxed
          chosen
          icon="play"
          title={t('caseSheet.again')}
          subtitle={t('caseSheet.againHelp')}
          onPress={() => {
            onClose();
            navigation.navigate('Briefing', { caseId: summary.id });
          }}
        />
      )}
      <Row
        boxed
        icon="fileText"
        tone="secondary"
        title={t('caseSheet.review')}
        subtitle={t(
          !lastAttempt
            ? 'caseSheet.reviewNone'
            : lastAttempt.abandoned
              ? 'caseSheet.reviewAbandoned'
              : 'caseSheet.reviewHelp',
        )}
        trailing={lastAttempt?.abandoned ? <Badge label={t('common.abandoned')} /> : undefined}
        disabled={!lastAttempt}
        onPress={() => {
          onClose();
          if (lastAttempt) navigation.navigate('Scorecard', { attemptId: lastAttempt.id });
        }}
      />
      {inProgress && (
        <Row
          boxed
          icon={locked ? 'lock' : 'rotateCcw'}
          tone="error"
          title={t('caseSheet.restart')}
          subtitle={t(locked ? 'caseSheet.restartLocked' : 'caseSheet.restartHelp')}
          disabled={locked}
          onPress={() => setConfirming(true)}
        />
      )}
      <FailureNotice error={resume.error} />
      {confirming && (
        <Dialog
          destructive
          title={t('caseSheet.confirmTitle')}
          message={t('caseSheet.confirmBody')}
          confirmLabel={t('caseSheet.restart')}
          write={restart}
          onConfirm={() => restart.mutate({ abandon: inProgress?.attemptId }, { onSuccess: play })}
          onCancel={() => setConfirming(false)}
        />
      )}
    </Sheet>
  );
}
