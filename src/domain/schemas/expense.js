import {z} from 'zod';
import {
  createNumberInputSchema,
  createYenSchema,
  dateSchema,
  idSchema,
  notesSchema,
  recordFields,
} from './fields';

export const EXPENSE_CATEGORIES = [
  'supplies',
  'transport',
  'communication',
  'software',
  'outsourcing',
  'other',
];

/** A `receiptPath` is relative to the documents directory, whose absolute path changes between iOS builds. */
export const RECEIPT_PATH_PATTERN = /^receipts\/[\w-]{1,64}\.jpg$/;

const editableFields = {
  date: dateSchema,
  amount: createYenSchema(1),
  category: z.enum(EXPENSE_CATEGORIES),
  projectId: idSchema.nullable(),
  memo: notesSchema,
  receiptPath: z.string().regex(RECEIPT_PATH_PATTERN).nullable(),
};

export const expenseSchema = z.object({...recordFields, ...editableFields});

export const expenseFormSchema = z.object({
  ...editableFields,
  amount: createNumberInputSchema(editableFields.amount),
});
