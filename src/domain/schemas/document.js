import Big from 'big.js';
import {z} from 'zod';
import {normalizeDocumentNumber} from '~domain/documentNumber';
import {
  calculateDocumentTotals,
  calculateLineTotal,
} from '~domain/documentTotals';
import {MAX_YEN} from '~domain/money';
import {clientSchema} from './client';
import {
  createNumberInputSchema,
  createRequiredTextSchema,
  createTextSchema,
  createYenSchema,
  dateSchema,
  describeFailure,
  idSchema,
  notesSchema,
  recordFields,
  taxRateSchema,
} from './fields';
import {profileFields} from './profile';

export const DOCUMENT_TYPES = ['quote', 'invoice'];
export const DOCUMENT_LANGUAGES = ['ja', 'en'];
export const MAX_LINE_COUNT = 100;
const MAX_QUANTITY = 9999999;
const MAX_QUANTITY_DECIMALS = 3;

const quantitySchema = z
  .number()
  .refine(
    quantity => quantity > 0 && quantity <= MAX_QUANTITY,
    describeFailure('documents.errors.quantityRange', {max: MAX_QUANTITY}),
  )
  .refine(
    quantity => new Big(quantity).round(MAX_QUANTITY_DECIMALS).eq(quantity),
    describeFailure('documents.errors.quantityDecimals', {
      max: MAX_QUANTITY_DECIMALS,
    }),
  );

const lineFields = {
  id: idSchema,
  description: createRequiredTextSchema(200),
  quantity: quantitySchema,
  unitPrice: createYenSchema(-MAX_YEN),
  taxRate: taxRateSchema,
  isWithholdingEnabled: z.boolean(),
};

const editableFields = {
  number: createRequiredTextSchema(30),
  subject: createTextSchema(80),
  language: z.enum(DOCUMENT_LANGUAGES),
  issueDate: dateSchema,
  dueDate: dateSchema.nullable(),
  transactionDate: dateSchema.nullable(),
  lines: z.array(z.object(lineFields)).max(MAX_LINE_COUNT),
  notes: notesSchema,
};

export const issuerSchema = z.object(profileFields);
export const recipientSchema = clientSchema.pick({
  name: true,
  honorific: true,
  contactName: true,
  address: true,
});

export const documentSchema = z.object({
  ...recordFields,
  ...editableFields,
  projectId: idSchema,
  type: z.enum(DOCUMENT_TYPES),
  status: z.enum(['draft', 'sent', 'paid', 'void']),
  subtotal: createYenSchema(0),
  tax: createYenSchema(0),
  total: createYenSchema(0),
  withholding: createYenSchema(0),
  issuer: issuerSchema.nullable(),
  recipient: recipientSchema.nullable(),
});

const typedAmountFields = {
  quantity: createNumberInputSchema(lineFields.quantity),
  unitPrice: createNumberInputSchema(lineFields.unitPrice),
  isDiscount: z.boolean(),
};

/** `isDiscount` makes the price negative, because iOS's numeric keypads have no minus key. A typed minus sign works too. */
function applyDiscountSign({isDiscount, ...fields}) {
  return isDiscount && fields.unitPrice > 0
    ? {...fields, unitPrice: -fields.unitPrice}
    : fields;
}

/** Reads only the quantity and price of a typed line, for its running total. */
export const lineAmountsFormSchema = z
  .object(typedAmountFields)
  .transform(applyDiscountSign);

export const lineFormSchema = z
  .object({...lineFields, ...typedAmountFields})
  .transform(applyDiscountSign)
  .refine(line => Math.abs(calculateLineTotal(line)) <= MAX_YEN, {
    path: ['unitPrice'],
    ...describeFailure('documents.errors.lineTooLarge', {maxAmount: MAX_YEN}),
  });

/** Returns `{reason, values}` for the first rule that `totals` break, or null. `reason` is a translation key. */
export function findTotalsFailure({rateTotals, total, amountDue}) {
  const negativeRateTotal = rateTotals.find(({subtotal}) => subtotal < 0);
  if (rateTotals.length === 0) {
    return {reason: 'documents.errors.noLines', values: {}};
  }
  if (negativeRateTotal) {
    return {
      reason: 'documents.errors.negativeSubtotal',
      values: {taxRate: negativeRateTotal.taxRate},
    };
  }
  if (total > MAX_YEN) {
    return {
      reason: 'documents.errors.totalTooLarge',
      values: {maxAmount: MAX_YEN},
    };
  }
  return amountDue < 0
    ? {reason: 'documents.errors.negativeAmountDue', values: {}}
    : null;
}

function checkTotals(lines, context) {
  const failure = findTotalsFailure(calculateDocumentTotals(lines));
  if (failure) {
    context.addIssue({code: 'custom', params: failure});
  }
}

export const documentFormSchema = z
  .object({
    ...editableFields,
    number: z
      .string()
      .transform(normalizeDocumentNumber)
      .pipe(editableFields.number),
    lines: editableFields.lines.superRefine(checkTotals),
  })
  .refine(({issueDate, dueDate}) => dueDate === null || dueDate >= issueDate, {
    path: ['dueDate'],
    ...describeFailure('documents.errors.dueBeforeIssue'),
  });

export const noteFormSchema = documentSchema.pick({notes: true});
