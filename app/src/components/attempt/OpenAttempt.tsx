import type { Attempt, AttemptStatus, Step } from '@bedside/contract';
import { CommonActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { STEP_SCREENS, type RootNavigation } from '../../navigation/routes';
import { discardUnsent, saveStep } from '../../store/attemptActions';
import { useOnline } from '../../store/connection';
import { queries } from '../../store/queries';
import { Unloaded } from '../EmptyState';
import { Header } from '../Header';
import { Screen } from '../Screen';
import { IconButton } from '../Touchable';
import { HintButton } from './HintButton';

interface Props {
  attemptId: string;
  step: Step;
  children(attempt: Attempt): ReactElement;
}

interface KeeperProps {
  attemptId: string;
  status: AttemptStatus;
  step: Step;
}

/**
 * Records the step in view for Resume, and sends a closed attempt to its review. It is a component
 * of its own so that a change of focus does not redraw the step.
 */
function PlaceKeeper({ attemptId, status, step }: KeeperProps): null {
  const navigation = useNavigation<RootNavigation>();
  const online = useOnline();
  const focused = useIsFocused();

  useEffect(() => {
    if (focused && status === 'in_progress') saveStep(attemptId, step);
  }, [attemptId, focused, status, step, online]);

  useEffect(() => {
    if (!focused || status === 'in_progress') return;
    discardUnsent(attemptId);
    navigation.dispatch((state) =>
      CommonActions.reset({
        // Keeping the stack's identity takes the steps out of the browser's history too.
        ...state,
        index: 1,
        routes: [...state.routes.slice(0, 1), { name: 'Scorecard', params: { attemptId } }],
      } as never),
    );
  }, [attemptId, focused, navigation, status]);

  return null;
}

/** Loads an attempt for one of its steps. */
export function OpenAttempt({ attemptId, step, children }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(queries.attempt(attemptId));
  const attempt = query.data;
  return (
    <>
      {attempt && <PlaceKeeper attemptId={attemptId} status={attempt.status} step={step} />}
      {attempt?.status === 'in_progress' ? (
        children(attempt)
      ) : (
        <Screen header={<Header title={t(`${step}.title`)} />}>
          <Unloaded query={query} />
        </Screen>
      )}
    </>
  );
}

/** Moves between the steps of an attempt, keeping one of each in the stack. */
export function useGoToStep(attemptId: string): (step: Step, direction?: 'back') => void {
  const navigation = useNavigation<RootNavigation>();
  return (step, direction) => {
    if (direction === 'back') navigation.popTo(STEP_SCREENS[step], { attemptId });
    else navigation.navigate(STEP_SCREENS[step], { attemptId }, { pop: true });
  };
}

interface HeaderProps {
  attempt: Attempt;
  title: string;
  previous: Step;
}

export function StepHeader({ attempt, title, previous }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const goTo = useGoToStep(attempt.id);
  const { name, age } = attempt.case.patient;
  return (
    <Header
      title={title}
      subtitle={t('briefing.patient', { name, age })}
      onBack={() => goTo(previous, 'back')}
    >
      <HintButton attempt={attempt} />
      <IconButton
        icon="x"
        label={t('step.leave')}
        color="secondary"
        iconSize={22}
        onPress={() => navigation.popToTop()}
      />
    </Header>
  );
}
