import type { Diagnosis } from '@bedside/contract';
import { LIMITS } from '@bedside/contract/limits';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../constants/theme';
import { queries } from '../../store/queries';
import { useDebounced } from '../../utils/useDebounced';
import { Panel } from '../Card';
import { Field, type FieldProps } from '../Field';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const SUGGESTIONS_SHOWN = 5;
const SHORTEST_SEARCH = 2;
const TYPING_PAUSE_MS = 150;

interface Props extends FieldProps {
  value: string;
  /** Suggestions show only under the field that is being typed in. */
  suggesting: boolean;
  onPick(diagnosis: Diagnosis): void;
}

export function DiagnosisField({ suggesting, onPick, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useDebounced(field.value.trim(), TYPING_PAUSE_MS);
  const enabled = suggesting && words.length >= SHORTEST_SEARCH;
  const { data } = useQuery({ ...queries.diagnoses(words), enabled });
  const suggestions = enabled ? (data?.diagnoses.slice(0, SUGGESTIONS_SHOWN) ?? []) : [];
  return (
    <View style={layout.tightStack}>
      <Field maxLength={LIMITS.diagnosisLength} autoCorrect={false} autoComplete="off" {...field} />
      {suggestions.length > 0 && (
        <Panel role="group" aria-label={t('decision.suggestions')}>
          {suggestions.map((diagnosis) => (
            <Touchable
              key={diagnosis.title}
              onPress={() => onPick(diagnosis)}
              style={layout.spread}
            >
              <Text style={layout.fill}>{diagnosis.title}</Text>
              <Text variant="small" color="secondary">
                {diagnosis.code}
              </Text>
            </Touchable>
          ))}
        </Panel>
      )}
    </View>
  );
}
