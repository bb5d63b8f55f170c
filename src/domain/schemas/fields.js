/**
 * Field schemas shared by the record types. They carry no messages: a custom issue
 * names its `reason`, which the form layer translates.
 */
import {z} from 'zod';
import {isSupportedDate} from '~domain/dates';
import {MAX_YEN, TAX_RATES} from '~domain/money';
import {parseDecimal} from '~domain/numberInput';

const MAX_NOTES_LENGTH = 1000;

/** Returns the options of a refinement that fails with translation key `reason`, interpolating `values`. */
export function describeFailure(reason, values = {}) {
  return {params: {reason, values}};
}

/** Returns a schema for trimmed text of at most `maxLength` code points. Absent text is ''. */
export function createTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .refine(
      text => text.length <= maxLength || Array.from(text).length <= maxLength,
      describeFailure('validation.tooLong', {maxLength}),
    );
}

export function createRequiredTextSchema(maxLength) {
  return createTextSchema(maxLength).refine(
    text => text !== '',
    describeFailure('validation.required'),
  );
}

/** Returns a schema for whole yen from `minAmount` to MAX_YEN. */
export function createYenSchema(minAmount) {
  return z
    .number()
    .refine(Number.isInteger, describeFailure('validation.wholeYen'))
    .refine(
      amount => amount >= minAmount,
      describeFailure('validation.amountTooSmall', {minAmount}),
    )
    .refine(
      amount => amount <= MAX_YEN,
      describeFailure('validation.amountTooLarge', {maxAmount: MAX_YEN}),
    );
}

export function createIntegerSchema(min, max) {
  return z
    .number()
    .refine(
      value => Number.isInteger(value) && value >= min && value <= max,
      describeFailure('validation.integerRange', {min, max}),
    );
}

/** Returns a form schema that reads typed text as a number and validates it with `numberSchema`. */
export function createNumberInputSchema(numberSchema) {
  return z
    .string()
    .refine(text => text.trim() !== '', describeFailure('validation.required'))
    .refine(
      text => parseDecimal(text) !== null,
      describeFailure('validation.notANumber'),
    )
    .transform(parseDecimal)
    .pipe(numberSchema);
}

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
export const timestampSchema = z.int().nonnegative();
export const notesSchema = createTextSchema(MAX_NOTES_LENGTH);
export const taxRateSchema = z.literal(TAX_RATES);
export const dateSchema = z.iso
  .date()
  .refine(isSupportedDate, describeFailure('validation.dateRange'));

/** The fields of every record. Timestamps are epoch milliseconds. */
export const recordFields = {
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
};
