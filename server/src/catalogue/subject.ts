import { z } from 'zod';

/** What the catalogues need to know of a patient in order to say what is normal. */
export interface Subject {
  seed: string;
  ageYears: number;
  sex: 'female' | 'male';
  pregnant: boolean;
  vitals: {
    heartRate: number;
    oxygenSaturation: number;
    respiratoryRate: number;
    temperature: number;
    bloodPressure?: string;
  };
}

/** The conditions that a catalogue entry may put on an exception. */
export const groupSchema = z.strictObject({
  under: z.number().optional(),
  from: z.number().optional(),
  sex: z.enum(['female', 'male']).optional(),
  pregnant: z.literal(true).optional(),
});

type Group = z.infer<typeof groupSchema>;

export function exceptionFor<T extends Group>(exceptions: T[], subject: Subject): T | undefined {
  return exceptions.find(
    ({ under = Infinity, from = 0, sex = subject.sex, pregnant }) =>
      subject.ageYears < under &&
      subject.ageYears >= from &&
      subject.sex === sex &&
      (!pregnant || subject.pregnant),
  );
}
