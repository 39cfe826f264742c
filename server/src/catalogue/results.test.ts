import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { EXAMINATIONS, normalFinding } from './examinations.ts';
import { resultOf } from './results.ts';
import { ANALYTES, TESTS } from './tests.ts';
import { knownValues } from './values.ts';

const vitals = { heartRate: 72, oxygenSaturation: 98, respiratoryRate: 14, temperature: 36.8 };
const man = { seed: 'man', ageYears: 58, sex: 'male', pregnant: false, vitals };
const subjects = fc
  .record({
    seed: fc.string({ minLength: 4 }),
    ageYears: fc.constantFrom(0.02, 0.1, 0.4, 1, 2, 5, 8, 11, 13, 16, 18, 30, 44, 55, 70, 85, 95),
    sex: fc.constantFrom('female', 'male'),
    pregnant: fc.boolean(),
  })
  .map((s) => ({
    ...s,
    vitals,
    pregnant: s.pregnant && s.sex === 'female' && s.ageYears > 15 && s.ageYears < 50,
  }));
const runs = { seed: 7, numRuns: 300 };
const flagged = (testId, values, subject = man) =>
  Object.fromEntries(
    resultOf(testId, subject, { values })
      .values.filter(({ flag }) => flag)
      .map(({ name, flag }) => [name, flag]),
  );

describe('the catalogues', () => {
  it('give every test something to show, and every analyte a test', () => {
    const tests = [...TESTS.values()];
    expect(tests.filter((test) => !test.report && test.analytes.length === 0)).toEqual([]);
    expect(new Set(tests.flatMap((test) => test.analytes))).toEqual(new Set(ANALYTES.keys()));
    expect(new Set(tests.map((test) => test.name)).size).toBe(tests.length);
  });

  it('word a normal examination for the age and sex', () => {
    expect(normalFinding('rectal', man)).toContain('Prostate');
    expect(normalFinding('rectal', { ...man, sex: 'female' })).not.toContain('Prostate');
    expect(normalFinding('hydration', { ...man, ageYears: 0.4 })).toContain('fontanelle');
  });

  it('say nothing in a normal examination that the vitals could contradict', () => {
    for (const id of EXAMINATIONS.keys()) {
      expect(normalFinding(id, man)).not.toMatch(/\brate\b|febrile|breathless|comfortable/i);
    }
  });

  it('refuse an unknown id', () => {
    expect(() => resultOf('tricorder', man, { values: {} })).toThrow('tricorder');
  });
});

describe('values', () => {
  it('are in range at every age and sex when the case sets none', () => {
    fc.assert(
      fc.property(subjects, (subject) => {
        const flags = [...TESTS.keys()].map((id) => flagged(id, {}, subject));
        expect(Object.assign({}, ...flags)).toEqual({});
      }),
      runs,
    );
  });

  it('are the same on every attempt, and differ between patients', () => {
    const count = (seed) => resultOf('fbc', { ...man, seed }, { values: {} });
    expect(count('a')).toEqual(count('a'));
    expect(count('a')).not.toEqual(count('b'));
  });

  it('agree between panels', () => {
    const sodium = (id) =>
      resultOf(id, man, { values: {} }).values.find((v) => v.name === 'Sodium');
    expect(sodium('vbg')).toEqual(sodium('urea-electrolytes'));
  });

  it('are flagged against the range for the patient', () => {
    expect(resultOf('fbc', man, { values: { haemoglobin: 120 } }).values[0]).toEqual({
      name: 'Haemoglobin',
      value: 120,
      unit: 'g/L',
      refLow: 130,
      refHigh: 180,
      flag: 'low',
    });
    expect(flagged('fbc', { haemoglobin: 120 }, { ...man, sex: 'female' })).toEqual({});
  });

  it('can be worked out whichever of them the case sets', () => {
    fc.assert(
      fc.property(subjects, fc.subarray([...ANALYTES.keys()]), (subject, ids) => {
        const normal = knownValues(subject, {});
        const given = Object.fromEntries(ids.map((id) => [id, normal.value(id)]));
        const known = knownValues(subject, given);
        expect([...ANALYTES.keys()].filter((id) => !Number.isFinite(known.value(id)))).toEqual([]);
      }),
      { ...runs, numRuns: 100 },
    );
  });

  it('keep the differential within the white cell count', () => {
    fc.assert(
      fc.property(subjects, fc.integer({ min: 3, max: 400 }), (subject, tenths) => {
        const { value } = knownValues(subject, { 'white-cells': tenths / 10 });
        const listed = value('neutrophils') + value('lymphocytes') + value('eosinophils');
        expect(Math.abs(listed - 0.094 * tenths)).toBeLessThan(0.11);
      }),
      runs,
    );
  });

  it.each([
    [{ ph: 7.12 }],
    [{ bicarbonate: 36 }],
    [{ pco2: 3.4 }],
    [{ ph: 7.3, pco2: 8.5 }],
    [{ 'venous-ph': 7.2, bicarbonate: 11 }],
    [{ lactate: 8 }],
  ])('make a blood gas that obeys Henderson-Hasselbalch from %o', (given) => {
    const { value } = knownValues(man, given);
    const expected = 6.1 + Math.log10(value('bicarbonate') / (0.23 * value('pco2')));
    expect(Math.abs(value('ph') - expected)).toBeLessThan(0.02);
    expect(value('venous-ph')).toBeLessThan(value('ph'));
  });

  it('follow what the case did set', () => {
    expect(knownValues(man, { creatinine: 200 }).value('egfr')).toBe(33);
    expect(flagged('anion-gap', { ketones: 6 })).toEqual({
      Bicarbonate: 'low',
      'Anion gap': 'high',
    });
    expect(flagged('bone-profile', { albumin: 18 })).toEqual({ Albumin: 'low', Calcium: 'low' });
    expect(flagged('iron-studies', { ferritin: 6 })['Transferrin saturation']).toBe('low');
    const hypoxic = { ...man, vitals: { ...vitals, oxygenSaturation: 90 } };
    expect(knownValues(hypoxic, {}).value('po2')).toBe(7.8);
  });
});

describe('reports and pictures', () => {
  it('name a sinus rhythm by the rate for the age', () => {
    const report = (ageYears, heartRate) =>
      resultOf('ecg', { ...man, ageYears, vitals: { ...vitals, heartRate } }, { values: {} })
        .report;
    expect(report(58, 130)).toMatch(/^Sinus tachycardia at 130/);
    expect(report(0.4, 130)).toMatch(/^Sinus rhythm at 130/);
    expect(report(58, 48)).toMatch(/^Sinus bradycardia/);
  });

  it('give no numbers for a test that the patient cannot do', () => {
    const result = resultOf('spirometry', { ...man, ageYears: 2 }, { values: {} });
    expect(result).toMatchObject({ values: [], report: expect.stringContaining('cannot') });
  });

  it('show in the urine what the blood holds', () => {
    const { report } = resultOf('urinalysis', man, { values: { glucose: 28, ketones: 5 } });
    expect(report).toContain('Protein negative. Glucose +++. Ketones +++.');
  });

  it('draw a normal study unless that could contradict the report', () => {
    const picture = (given) => resultOf('chest-xray', man, { values: {}, ...given }).picture;
    expect(picture({})).toMatchObject({ kind: 'chest-xray', findings: {} });
    expect(picture({ report: 'Clear.', picture: 'normal' })).toEqual(picture({}));
    expect(picture({ report: 'Rib fracture.', picture: 'none' })).toBeNull();
    expect(picture({ report: 'Rib fracture.' })).toBeNull();
    expect(resultOf('ultrasound-pelvis', man, { values: {} }).picture).toBeNull();
  });
});
