import type { Briefing } from '@bedside/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../constants/theme';
import { Avatar } from '../Avatar';
import { Card, Section } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Vitals } from './Vitals';

/** Who the patient is, why they came, and their vitals on arrival. */
export function PatientCard({ briefing }: { briefing: Briefing }): ReactElement {
  const { t } = useTranslation();
  const { patient } = briefing;
  return (
    <>
      <Card>
        <View style={layout.row}>
          <Avatar name={patient.name} size={44} />
          <View style={layout.fill}>
            <Text variant="cardTitle">
              {t('briefing.patient', { name: patient.name, age: patient.age })}
            </Text>
            <View style={layout.tightRow}>
              <Icon name="hospital" size={14} />
              <Text variant="caption" color="secondary" style={layout.shrink}>
                {briefing.setting}
              </Text>
            </View>
          </View>
        </View>
        <Text>{briefing.briefing}</Text>
        {patient.speaker && <Text color="secondary">{t('briefing.speaker', patient.speaker)}</Text>}
      </Card>
      <Section title={t('briefing.vitals')}>
        <Vitals vitals={briefing.vitals} />
      </Section>
    </>
  );
}
