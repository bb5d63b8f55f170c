import {z} from 'zod';
import {MAX_YEN} from '~domain/money';
import {clientSchema} from './client';
import {
  createRequiredTextSchema,
  createYenSchema,
  dateSchema,
  idSchema,
  notesSchema,
  recordFields,
  taxRateSchema,
} from './fields';
import {profileFields} from './profile';

const MAX_LINE_COUNT = 100;

const lineSchema = z.object({
  id: idSchema,
  description: createRequiredTextSchema(200),
  quantity: z.number().positive(),
  unitPrice: createYenSchema(-MAX_YEN),
  taxRate: taxRateSchema,
  isWithholdingEnabled: z.boolean(),
});

export const documentSchema = z.object({
  ...recordFields,
  projectId: idSchema,
  type: z.enum(['quote', 'invoice']),
  number: createRequiredTextSchema(30),
  status: z.enum(['draft', 'sent', 'paid', 'void']),
  language: z.enum(['ja', 'en']),
  issueDate: dateSchema,
  dueDate: dateSchema.nullable(),
  transactionDate: dateSchema.nullable(),
  lines: z.array(lineSchema).max(MAX_LINE_COUNT),
  notes: notesSchema,
  subtotal: createYenSchema(0),
  tax: createYenSchema(0),
  total: createYenSchema(0),
  withholding: createYenSchema(0),
  issuer: z.object(profileFields).nullable(),
  recipient: clientSchema
    .pick({name: true, honorific: true, contactName: true, address: true})
    .nullable(),
});
