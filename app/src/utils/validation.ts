import { LIMITS, textLength } from '@bedside/contract/limits';
import { array, object, string, ValidationError, type Schema } from 'yup';
import { t } from '../localization';

const atLeast =
  (count: number) =>
  (text = '') =>
    textLength(text) >= count;
const atMost =
  (count: number) =>
  (text = '') =>
    textLength(text) <= count;

/** Only a check for slips: the server has the last word on what an address is. */
export const emailSchema = string()
  .trim()
  .matches(/^\S+@\S+\.\S+$/, t('validation.email'))
  .required(t('validation.email'));

export const newPasswordSchema = string()
  .defined()
  .min(LIMITS.passwordMinLength, t('validation.passwordShort', { count: LIMITS.passwordMinLength }))
  .max(LIMITS.passwordMaxLength, t('validation.tooLong', { count: LIMITS.passwordMaxLength }));

export const signUpSchema = object({ email: emailSchema, password: newPasswordSchema });

const passwordSchema = string().required(t('validation.passwordMissing'));

export const signInSchema = object({ email: emailSchema, password: passwordSchema });

export const passwordChangeSchema = object({
  currentPassword: passwordSchema,
  password: newPasswordSchema,
});

export const resetRequestSchema = object({ email: emailSchema });

export const resetSchema = object({
  code: string().test(
    'digits',
    t('password.codeMissing', { count: LIMITS.resetCodeLength }),
    (code = '') => code.normalize('NFKC').match(/\d/g)?.length === LIMITS.resetCodeLength,
  ),
  password: newPasswordSchema,
});

export const questionSchema = string()
  .test('empty', atLeast(1))
  .test('long', atMost(LIMITS.messageLength));

const diagnosisSchema = string().test(
  'long',
  t('validation.tooLong', { count: LIMITS.diagnosisLength }),
  atMost(LIMITS.diagnosisLength),
);

export const decisionSchema = object({
  diagnosisText: diagnosisSchema.test('empty', t('validation.diagnosisMissing'), atLeast(1)),
  differentials: array(diagnosisSchema).max(LIMITS.differentials),
  plan: string()
    .test(
      'short',
      t('validation.planShort', { count: LIMITS.planMinLength }),
      atLeast(LIMITS.planMinLength),
    )
    .test(
      'long',
      t('validation.tooLong', { count: LIMITS.planMaxLength }),
      atMost(LIMITS.planMaxLength),
    ),
});

/** One message for each field at fault, by its path: `plan`, `differentials[1]`. */
export function fieldErrors(schema: Schema, values: unknown): Partial<Record<string, string>> {
  try {
    schema.validateSync(values, { abortEarly: false });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return Object.fromEntries(error.inner.map(({ path, message }) => [path, message]));
  }
}

export const hasErrors = (errors: object): boolean => Object.keys(errors).length > 0;
