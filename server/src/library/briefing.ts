import type { Briefing } from '@bedside/contract';
import type { Case } from '../cases/schema.ts';

/** All that a learner may know of a case before asking. */
export function briefingOf(record: Case, version: number): Briefing {
  const { id, title, specialty, difficulty, setting, briefing, hintPool, vitals } = record;
  const { name, age, sex, speaker = null } = record.patient;
  return {
    ...{ id, version, title, specialty, difficulty, setting, briefing, hintPool },
    patient: { name, age: String(age), sex, speaker },
    vitals: {
      'Heart rate': `${vitals.heartRate} bpm`,
      ...(vitals.bloodPressure && { BP: vitals.bloodPressure }),
      'Resp. rate': `${vitals.respiratoryRate} /min`,
      'SpO₂ on air': `${vitals.oxygenSaturation} %`,
      Temperature: `${vitals.temperature.toFixed(1)} °C`,
      GCS: `${vitals.gcs} /15`,
    },
    findingCount: Object.keys(record.findings).length,
  };
}
