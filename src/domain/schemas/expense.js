import {z} from 'zod';
import {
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

// Relative to the documents directory, whose absolute path changes between iOS builds.
const receiptPathSchema = z.string().regex(/^receipts\/[\w-]{1,64}\.jpg$/);

export const expenseSchema = z.object({
  ...recordFields,
  date: dateSchema,
  amount: createYenSchema(1),
  category: z.enum(EXPENSE_CATEGORIES),
  projectId: idSchema.nullable(),
  memo: notesSchema,
  receiptPath: receiptPathSchema.nullable(),
});
