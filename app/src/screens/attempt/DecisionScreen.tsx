import type { Attempt } from '@bedside/contract';
import { LIMITS, textLength } from '@bedside/contract/limits';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { DiagnosisField } from '../../components/attempt/DiagnosisField';
import { OpenAttempt, StepHeader, useGoToStep } from '../../components/attempt/OpenAttempt';
import { useDecisionDraft } from '../../components/attempt/useDecisionDraft';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Footer, FormBody, Screen } from '../../components/Screen';
import { IconButton } from '../../components/Touchable';
import type { ScreenProps } from '../../navigation/routes';
import { haptics } from '../../services/haptics';
import { useCommit } from '../../store/attemptActions';
import { useUnsent } from '../../store/outbox';
import { decisionSchema, fieldErrors, hasErrors } from '../../utils/validation';

export function DecisionScreen({ route }: ScreenProps<'Decision'>): ReactElement {
  return (
    <OpenAttempt attemptId={route.params.attemptId} step="decision">
      {(attempt) => <DecisionForm attempt={attempt} />}
    </OpenAttempt>
  );
}

function DecisionForm({ attempt }: { attempt: Attempt }): ReactElement {
  const { t } = useTranslation();
  const goTo = useGoToStep(attempt.id);
  const commit = useCommit(attempt.id);
  const [draft, change] = useDecisionDraft(attempt);
  const waiting = useUnsent(attempt.id).filter(({ state }) => state !== 'refused').length;
  const diagnosisInput = useRef<TextInput>(null);
  const planInput = useRef<TextInput>(null);
  const [typingIn, setTypingIn] = useState<'primary' | number | null>(null);
  const [submitted, setSubmitted] = useState(false);
  const [confirming, setConfirming] = useState(false);

  const problems = fieldErrors(decisionSchema, draft);
  const overLong = textLength(draft.plan) > LIMITS.planMaxLength;
  const errors = submitted ? problems : { plan: overLong ? problems.plan : undefined };
  const differentials = draft.differentials.length > 0 ? draft.differentials : [''];

  function setDifferential(index: number, text: string): void {
    change({ differentials: differentials.map((each, at) => (at === index ? text : each)) });
  }

  function review(): void {
    setSubmitted(true);
    setTypingIn(null);
    if (hasErrors(problems)) {
      haptics.error();
      (problems.diagnosisText ? diagnosisInput : planInput).current?.focus();
      return;
    }
    Keyboard.dismiss();
    commit.reset();
    setConfirming(true);
  }

  return (
    <Screen
      header={
        <StepHeader
          attempt={attempt}
          title={t('decision.title')}
          previous={attempt.orders.length > 0 ? 'results' : 'investigations'}
        />
      }
    >
      <FormBody>
        <DiagnosisField
          ref={diagnosisInput}
          label={t('decision.diagnosis')}
          placeholder={t('decision.diagnosisPlaceholder')}
          icon="stethoscope"
          value={draft.diagnosisText}
          error={errors.diagnosisText}
          help={
            draft.diagnosisCode ? t('decision.coded', { code: draft.diagnosisCode }) : undefined
          }
          suggesting={typingIn === 'primary'}
          onChangeText={(diagnosisText) => {
            setTypingIn('primary');
            // The code belongs to the suggestion's exact words.
            change({ diagnosisText, diagnosisCode: null });
          }}
          onPick={({ title, code }) => {
            setTypingIn(null);
            change({ diagnosisText: title, diagnosisCode: code });
          }}
        />
        {differentials.map((text, index) => (
          <DiagnosisField
            key={index}
            label={t('decision.differential', { number: index + 1 })}
            aside={
              index === 0
                ? t('decision.differentialsHelp', { count: LIMITS.differentials })
                : undefined
            }
            value={text}
            autoFocus={typingIn === index}
            suggesting={typingIn === index}
            onChangeText={(typed) => {
              setTypingIn(index);
              setDifferential(index, typed);
            }}
            onPick={({ title }) => {
              setTypingIn(null);
              setDifferential(index, title);
            }}
            trailing={
              differentials.length > 1 && (
                <IconButton
                  icon="x"
                  iconSize={18}
                  color="secondary"
                  label={t('decision.removeDifferential', { number: index + 1 })}
                  onPress={() => {
                    setTypingIn(null);
                    change({ differentials: differentials.filter((_, at) => at !== index) });
                  }}
                />
              )
            }
          />
        ))}
        {differentials.length < LIMITS.differentials && (
          <Button
            compact
            kind="tinted"
            icon="plus"
            label={t('decision.addDifferential')}
            onPress={() => {
              setTypingIn(differentials.length);
              change({ differentials: [...differentials, ''] });
            }}
          />
        )}
        <Field
          ref={planInput}
          multiline
          label={t('decision.plan')}
          aside={t('decision.planCount', {
            length: textLength(draft.plan),
            limit: LIMITS.planMaxLength,
          })}
          placeholder={t('decision.planPlaceholder')}
          value={draft.plan}
          error={errors.plan}
          onChangeText={(plan) => {
            setTypingIn(null);
            change({ plan });
          }}
        />
      </FormBody>
      <Footer>
        {waiting > 0 && (
          <Notice icon="clock" message={t('decision.waiting', { count: waiting })}>
            <Button
              kind="link"
              label={t('decision.seeQuestions')}
              onPress={() => goTo('consultation', 'back')}
            />
          </Notice>
        )}
        <Button label={t('decision.commit')} disabled={waiting > 0} onPress={review} />
      </Footer>
      {confirming && (
        <Dialog
          title={t('decision.confirmTitle')}
          message={t('decision.confirmBody', { diagnosis: draft.diagnosisText.trim() })}
          confirmLabel={t('decision.commit')}
          cancelLabel={t('decision.keepWorking')}
          write={commit}
          onConfirm={() =>
            commit.mutate({
              ...draft,
              differentials: differentials.filter((each) => each.trim() !== ''),
            })
          }
          onCancel={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
}
