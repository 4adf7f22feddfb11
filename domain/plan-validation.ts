import {
  array,
  object,
  string,
  ValidationError,
  type AnyObjectSchema,
  type StringSchema,
} from 'yup';

import { countCodePoints, formatCount } from '@/shared/utils/text';

import { isValidPhone } from './phone';
import type { WizardStep } from './plan';
import { sanitiseText, TEXT_LIMITS, type PlanAnswers } from './plan-answers';
import { WIZARD_STEPS } from './progress';

type TextSchema = StringSchema<string | null | undefined>;

const MAX_LENGTH_TEST = 'maxLength';

/** Returns how many code points of `text` lie beyond `maxLength`. */
export function countExcessLength(text: string, maxLength: number): number {
  return Math.max(0, countCodePoints(sanitiseText(text)) - maxLength);
}

/** yup's `max` counts UTF-16 units, while the server counts code points. */
function createTextSchema(maxLength: number): TextSchema {
  return string()
    .nullable()
    .test(MAX_LENGTH_TEST, (text, { createError }) => {
      const excessCount = countExcessLength(text ?? '', maxLength);
      if (excessCount === 0) return true;
      const excess = formatCount(excessCount, 'character');
      return createError({ message: `This is ${excess} too long. The limit is ${maxLength}.` });
    });
}

const phoneSchema = createTextSchema(TEXT_LIMITS.phone).test(
  'phone',
  'Enter one phone number, such as 0491 570 156.',
  (phone) => !phone?.trim() || isValidPhone(phone),
);

/** Only typed text can be invalid. An unanswered question is valid, and controls bound the rest. */
export const STEP_SCHEMAS: Record<WizardStep, AnyObjectSchema> = {
  1: object({ name: createTextSchema(TEXT_LIMITS.name) }),
  2: object({
    property: object({
      locality: createTextSchema(TEXT_LIMITS.locality),
      address: createTextSchema(TEXT_LIMITS.address),
      label: createTextSchema(TEXT_LIMITS.propertyLabel),
    }),
  }),
  3: object({
    household: object({
      animalPlan: createTextSchema(TEXT_LIMITS.animalPlan),
      notes: createTextSchema(TEXT_LIMITS.notes),
    }),
  }),
  4: object(),
  5: object(),
  6: object({
    trigger: object({
      leaveWhen: createTextSchema(TEXT_LIMITS.leaveWhen),
      transportPlan: createTextSchema(TEXT_LIMITS.transportPlan),
      backupShelter: createTextSchema(TEXT_LIMITS.backupShelter),
      kitItems: array(object({ label: createTextSchema(TEXT_LIMITS.kitLabel) })),
    }),
    destinations: array(
      object({
        name: createTextSchema(TEXT_LIMITS.destinationName),
        route: createTextSchema(TEXT_LIMITS.route),
      }),
    ),
    contacts: array(
      object({
        name: createTextSchema(TEXT_LIMITS.contactName),
        phone: phoneSchema,
        role: createTextSchema(TEXT_LIMITS.role),
      }),
    ),
  }),
  7: object(),
};

function hasOverlongText(schema: AnyObjectSchema, answers: PlanAnswers): boolean {
  try {
    schema.validateSync(answers, { abortEarly: false, strict: true });
    return false;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error.inner.some(({ type }) => type === MAX_LENGTH_TEST);
  }
}

/** Returns the first step with text that `normaliseAnswers` would truncate. */
export function findOverlongStep(answers: PlanAnswers): WizardStep | undefined {
  return WIZARD_STEPS.find((step) => hasOverlongText(STEP_SCHEMAS[step], answers));
}
