import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BUNDLED_CASES, findCaseFiles, readCases } from '../../cases/files.ts';
import { listedDiagnoses, namesOf } from './list.ts';
import { judgeDiagnosis, readField } from './match.ts';
import { listedAsRight } from './names.ts';
import { keysOfName } from './vocabulary.ts';

const answerOf = (title, code, { rivals = [], ...rest } = {}) => ({
  diagnosis: { title, code, synonyms: [], giveaways: [], ...rest },
  rivals: rivals.map((rival) => ({ title: rival })),
});

const earns = (answer, field) => readField(answer, field) === 'right';

const fields = (text) => text.split(/\s+\|\s+/);

/** A title and code, what earns the mark, and what does not. */
const TYPED = [
  [
    'Pulmonary embolism',
    'I26',
    `PE | pe | P.E. | ?PE | PE? | likely PE | pulmonary embolism (PE) |
    Acute bilateral pulmonary emboli | pulmonary embolsim | pulmonry embolism |
    PE secondary to COCP | PE secondary to DVT | pleuritic chest pain due to PE | I26 | I26.99 |
    i2699 | PE with right heart strain | Provoked PE (long-haul flight, COCP) |
    PE, not pneumonia | PE, left sided | I think this is a pulmonary embolism |
    PE/pulmonary embolism | Submassive PE - provoked by recent flight |
    PE on a background of COCP use and recent travel | PE until proven otherwise |
    PE without acute cor pulmonale | I26.99 Other pulmonary embolism | ＰＥ | PE as shown on CTPA
    | pulmonary embolism due to DVT and the pill`,
    `not PE | no PE | PE ruled out | PE unlikely | PE or pneumonia | PE, pneumonia, pneumothorax
    | PE/pneumonia | PE vs ACS | ?PE ?pneumonia | PE pneumonia pneumothorax | pulmonary oedema |
    I21.4 | I26 I21 J18 | pneumonia rather than PE | pneumonia, not PE | PE (or pneumonia) |
    fat embolism | r/o PE | PE - ruled out | It isn't a PE | PE and pneumonia | PE; ACS |
    neither PE nor pneumonia | I don't think it's a PE | no evidence of PE | not pneumonia or PE
    | PE with pneumonia with pneumothorax with pericarditis | PE, muscle pull, anxious |
    PE (pneumonia, pericarditis)`,
  ],
  [
    'ST-elevation myocardial infarction',
    'I21.3',
    `STEMI | inferior STEMI | ACS - STEMI | Acute coronary syndrome (STEMI) |
    anterior ST elevation MI | ST elevation myocardial infarct |
    acute inferior MI with ST elevation | MI (STEMI)`,
    `NSTEMI | non-STEMI | non ST elevation MI | Non-ST-elevation myocardial infarction |
    STEMI/NSTEMI | N-STEMI | nstemi | MI without ST elevation | NSTEM | unstable angina`,
  ],
  [
    'Type 2 diabetes',
    'E11.9',
    `T2DM | type 2 DM | diabetes mellitus type 2 | Type II diabetes | new type2 diabetes |
    diabetes, type 2 | type two diabetes | E11.9 | diabetes (type 2)`,
    `type 1 diabetes | T1DM | type I diabetes | diabetes insipidus | pre-diabetes |
    type 1 or 2 diabetes | diabetes type 1 | type 1 diabetes mellitus | type I diabetes mellitus |
    juvenile diabetes`,
  ],
  [
    'Hypothyroidism',
    'E03.9',
    `hypothyroid | hypothyrodism | primary hypothyroidism secondary to Hashimoto's |
    autoimmune hypothyroidism | Hypothyroidism (Hashimoto's thyroiditis)`,
    `hyperthyroidism | hyperthyrodism | subclinical hypothyroidism | secondary hypothyroidism |
    hypoparathyroidism`,
  ],
  [
    'Stable angina',
    'I20.89',
    `angina | stable angina pectoris | chronic stable angina`,
    `unstable angina | angina, unstable | unstable angina pectoris | angina (unstable) |
    instable angina | Ludwig's angina`,
  ],
  [
    'Ischaemic stroke',
    'I63',
    `stroke | left MCA ischemic stroke | acute ischaemic stroke secondary to AF |
    stroke (ischaemic) | CVA`,
    `haemorrhagic stroke | stroke (haemorrhagic) | stroke due to intracerebral haemorrhage |
    heat stroke | mini stroke | TIA`,
  ],
  [
    'Bleeding peptic ulcer',
    'K27.4',
    `Upper GI bleed secondary to duodenal ulcer | bleeding DU | UGIB 2/2 peptic ulcer |
    NSAID-induced peptic ulcer with bleeding | anaemia due to bleeding peptic ulcer |
     bleeding peptic ulcer due to ibuprofen and aspirin`,
    `perforated peptic ulcer | variceal bleed | variceal upper GI bleed | upper GI bleed |
    non-ulcer dyspepsia`,
  ],
  [
    'Dementia with Lewy bodies',
    'G31.83',
    `Lewy body dementia | dementia with lewy bodies | probable dementia with Lewy bodies | DLB`,
    `dementia | Alzheimer's or Lewy body dementia`,
  ],
  [
    'Gout',
    'M10',
    `acute gout of the left first MTP joint | gout flare | gout precipitated by thiazide`,
    `pseudogout | pseudo gout | pseudo-gout`,
  ],
  [
    'Aortic stenosis',
    'I35.0',
    `AS | severe AS | as | Syncope due to severe aortic stenosis | calcific aortic valve stenosis`,
    `aortic sclerosis | syncope as a result of dehydration | mitral stenosis`,
  ],
  [
    'Acute pancreatitis',
    'K85',
    `gallstone pancreatitis | pancreatitis | alcohol induced pancreatitis | K85.2`,
    `chronic pancreatitis | pancreatic cancer | acute on chronic cholecystitis`,
  ],
  [
    'Fractured neck of femur',
    'S72.0',
    `#NOF | left NOF# | Left intracapsular neck of femur fracture | hip fracture | L hip #`,
    `pubic ramus fracture`,
  ],
  [
    'Migraine',
    'G43',
    `migraine without aura | migraine with aura | episodic migraine`,
    `no migraine`,
  ],
  [
    'Pre-eclampsia',
    'O14.9',
    `preeclampsia | pre eclampsia | severe pre-eclampsia | preclampsia`,
    `eclampsia`,
  ],
  [
    'Hepatitis A',
    'B15',
    `hep A | acute viral hepatitis A | hepatitis a infection`,
    `hepatitis B | hepatitis | a hepatitis | hepatitis E | a viral hepatitis`,
  ],
  [
    'Hodgkin lymphoma',
    'C81',
    `Hodgkins lymphoma | classical Hodgkin's`,
    `non-Hodgkin lymphoma | non hodgkins lymphoma | nonhodgkin lymphoma`,
  ],
  [
    'Ruptured abdominal aortic aneurysm',
    'I71.3',
    `ruptured AAA | AAA rupture | AAA (leaking)`,
    `unruptured AAA`,
  ],
  [
    'Gastro-oesophageal reflux disease',
    'K21',
    `GORD | gastro-esophageal reflux | gastrooesophageal reflux disease`,
    `vesicoureteric reflux`,
  ],
  ['Nephrotic syndrome', 'N04', `nephrotic syndrom`, `nephritic syndrome`],
  [
    'Community-acquired pneumonia',
    'J18',
    `right lower lobe pneumonia | CAP CURB-65 1 | comunity acquired pnuemonia`,
    `hospital acquired pneumonia | aspiration pneumonia | pneumonitis`,
  ],
  [
    'Acute lymphoblastic leukaemia',
    'C91.0',
    `ALL | B-cell ALL | likely ALL`,
    `AML | all sorts of things`,
  ],
];

describe.each(TYPED)('%s', (title, code, right, wrong) => {
  const answer = answerOf(title, code, {
    rivals: title === 'Pulmonary embolism' ? ['Pneumonia'] : [],
  });

  it('accepts the ways in which it is typed', () => {
    expect(fields(right).filter((field) => !earns(answer, field))).toEqual([]);
  });

  it('refuses negations, lists and near neighbours', () => {
    expect(fields(wrong).filter((field) => earns(answer, field))).toEqual([]);
  });
});

it('lets a broad synonym cover no neighbour of the answer', () => {
  const answer = answerOf('STEMI with ST elevation', 'I21.3', {
    synonyms: ['myocardial infarction'],
  });
  const typed = ['MI', 'MI (NSTEMI)', 'MI without ST elevation', 'type 2 MI'];
  expect(typed.filter((field) => earns(answer, field))).toEqual(['MI']);
});

it('takes a giveaway beside the answer for no second guess', () => {
  const answer = answerOf('Diabetic ketoacidosis', 'E10.1', { giveaways: ['type 1 diabetes'] });
  expect(earns(answer, 'DKA and T1DM')).toBe(true);
  expect(earns(answer, 'T1DM')).toBe(false);
});

it.each([
  [
    ['ST-elevation myocardial infarction', 'I21.3', 'anterior STEMI'],
    'STEMI | anterolateral STEMI | anterior STEMI with reciprocal inferior changes',
    'inferior STEMI | STEMI (inferior) | inferior MI with ST elevation',
  ],
  [
    ['Spontaneous pneumothorax', 'J93.1', 'primary pneumothorax'],
    'pneumothorax | pneumothorax secondary to a bleb',
    'secondary pneumothorax | secondary spontaneous pneumothorax',
  ],
  [
    ['Miscarriage', 'O03', 'incomplete miscarriage'],
    'miscarriage | O03.4',
    'complete miscarriage | miscarriage - complete',
  ],
  [
    ['Chronic obstructive pulmonary disease', 'J44', 'stable COPD'],
    'COPD | COPD, no exacerbation | COPD with recurrent exacerbations',
    'infective exacerbation of COPD | AECOPD | COPD with acute exacerbation',
  ],
  [
    ['Ischaemic stroke', 'I63', 'cortical stroke'],
    'stroke | left MCA stroke',
    'lacunar stroke | stroke (lacunar)',
  ],
])('refuses a subtype that %j rules out', ([title, code, synonym], right, wrong) => {
  const answer = answerOf(title, code, { synonyms: [synonym] });
  const typed = [...fields(right), ...fields(wrong)];
  expect(typed.filter((field) => earns(answer, field))).toEqual(fields(right));
});

describe('a picked code', () => {
  const answer = answerOf('Pulmonary embolism', 'I26');

  it.each([
    ['A clot', 'I26.99', 'correct'],
    ['A clot', 'I2', 'wrong'],
    ['PE', 'J18.9', 'correct'],
    ['Pneumonia', 'I26', 'wrong'],
    ['Not PE', 'I26', 'wrong'],
    ['PE or pneumonia', 'I26', 'wrong'],
  ])('with %j and %s is %s', (diagnosisText, diagnosisCode, verdict) => {
    expect(judgeDiagnosis(answer, { diagnosisText, diagnosisCode, differentials: [] })).toBe(
      verdict,
    );
  });
});

describe('across the library', async () => {
  const cases = await readCases(findCaseFiles([BUNDLED_CASES]));
  const listed = listedDiagnoses().flatMap((entry) =>
    namesOf(entry).map((name) => ({ entry, name, keys: [...keysOfName(name)] })),
  );
  const ownNames = ({ diagnosis }) => [diagnosis.title, ...diagnosis.synonyms];
  const sameWords = (a, b) => `${[...keysOfName(a)].sort()}` === `${[...keysOfName(b)].sort()}`;

  /** Other diseases' names that share a word with the answer. No others can come near it. */
  function nearNames(record) {
    const right = listedAsRight(record);
    const words = new Set(
      [...ownNames(record), ...right.flatMap(namesOf)].flatMap((name) => [...keysOfName(name)]),
    );
    return listed
      .filter(({ entry, keys }) => !right.includes(entry) && keys.some((key) => words.has(key)))
      .map(({ name }) => name);
  }

  const earnsUnasked = (record, typed, name = typed) =>
    earns(record, typed) && !ownNames(record).some((own) => sameWords(own, name));

  it('gives each case its mark for its own names and its entry in the list', () => {
    const refused = cases.flatMap((record) =>
      [...ownNames(record), record.diagnosis.code, listedAsRight(record)[0].title].filter(
        (name) => !earns(record, name),
      ),
    );
    expect(refused).toEqual([]);
  });

  it('gives it for no other disease’s name, unless the case lists that very name', () => {
    const accepted = cases.flatMap((record) =>
      nearNames(record)
        .filter((name) => earnsUnasked(record, name))
        .map((name) => `${record.diagnosis.title}: ${name}`),
    );
    expect(accepted).toEqual([]);
  });

  it('never lets a doubled letter turn another disease into the answer', () => {
    fc.assert(
      fc.property(fc.constantFrom(...cases), fc.nat(), (record, pick) => {
        const names = nearNames(record);
        const name = names[pick % names.length] ?? '';
        const typed = name.replace(/\p{Ll}{7,}/u, (word) => word.slice(0, 5) + word.slice(4));
        expect(earnsUnasked(record, typed, name), typed).toBe(false);
      }),
      { seed: 5, numRuns: 1000 },
    );
  });
});
