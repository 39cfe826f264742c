import { expect, test } from 'vitest';
import { faultIn } from './guard.ts';

const diagnosis = { title: 'Pulmonary embolism', code: 'I26', synonyms: ['PE'], giveaways: [] };
const PAIN = "Yes, I've had a sharp pain on the right for two days. I haven't had a fever.";
const DENIAL = "No, I haven't had a cough.";

test.each([
  [PAIN, "Oh, yes. It's a sharp pain, on the right, for two days. No fever."],
  [DENIAL, 'Um, no cough, doctor.'],
  [DENIAL, "Well, no, I've not noticed a cough."],
])('lets a change of tone through: %#', (script, reply) => {
  expect(faultIn(reply, script, diagnosis)).toBeUndefined();
});

test.each([
  [PAIN, "Yes, I've had a sharp pain on the left for two days. I haven't had a fever."],
  [PAIN, "Yes, I've had a sharp pain on the right for three days. I haven't had a fever."],
  [PAIN, "Yes, I've had a sharp pain on the right for two days. I've had a fever."],
  [PAIN, "I've had no sharp pain on the right for two days. I haven't had a fever."],
  [PAIN, "Yes, I've had a sharp pain on the right for two days."],
  [PAIN, `${PAIN} My leg is swollen.`],
  [PAIN, `No. ${PAIN}`],
  [DENIAL, "Yes, I've had a cough."],
  [DENIAL, "Yes. I haven't had a cough."],
  [DENIAL, "I haven't had a cough. Actually I have."],
  [DENIAL, "No, I don't know. I haven't not had a cough."],
  [DENIAL, "No, she hasn't had a cough."],
  [DENIAL, "No, you haven't had a cough."],
  [DENIAL, `I'm a doctor. ${DENIAL}`],
  [DENIAL, `**Patient:** ${DENIAL}`],
  [DENIAL, `${DENIAL} It's a P.E.`],
  ['I smoke ten a day.', "I smoke ten a day. No, I don't."],
])('refuses a changed fact or role: %#', (script, reply) => {
  expect(faultIn(reply, script, diagnosis)).toBeDefined();
});
