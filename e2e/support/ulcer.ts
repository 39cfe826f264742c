import type { Play } from './learner.ts';

/** The case that the tests play: nine key findings, three hint points and a low haemoglobin. */
export const ULCER = {
  id: 'graham-okafor',
  file: 'bleeding-peptic-ulcer.yaml',
  title: 'Dizzy and nearly fainted',
  diagnosis: 'Bleeding peptic ulcer',
};

export const QUESTIONS = {
  stools: 'Have you noticed any blood in your stools?',
  vomit: 'Have you vomited any blood?',
  pain: 'Have you had any pain in your tummy?',
  overTheCounter: 'Do you take anything that you buy over the counter?',
  medicines: 'What medicines do you take regularly?',
  alcohol: 'How much alcohol do you drink?',
  travel: 'Have you travelled abroad recently?',
};

export const WEAK = {
  questions: [QUESTIONS.stools, QUESTIONS.alcohol],
  systems: ['general'],
  tests: ['fbc', 'ct-head'],
  decision: {
    diagnosisText: 'Gastric cancer',
    differentials: ['Peptic ulcer'],
    plan: 'Give IV fluids and start heparin. Review on the ward round.',
  },
} satisfies Play;

export const STRONG = {
  questions: [
    QUESTIONS.stools,
    QUESTIONS.vomit,
    QUESTIONS.pain,
    QUESTIONS.overTheCounter,
    QUESTIONS.medicines,
  ],
  systems: ['general', 'cardiovascular', 'abdominal'],
  tests: ['fbc', 'urea-electrolytes', 'group-and-save', 'coagulation', 'ecg'],
  decision: {
    diagnosisText: ULCER.diagnosis,
    differentials: [],
    plan: 'IV fluids through two cannulae. Crossmatch and transfuse. Stop ibuprofen. Urgent endoscopy, then omeprazole.',
  },
} satisfies Play;
