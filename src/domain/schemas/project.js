import {z} from 'zod';
import {PROJECT_STATUSES} from '~domain/projectStatus';
import {
  createNumberInputSchema,
  createRequiredTextSchema,
  createYenSchema,
  dateSchema,
  idSchema,
  notesSchema,
  recordFields,
  taxRateSchema,
} from './fields';

const editableFields = {
  title: createRequiredTextSchema(80),
  clientId: idSchema,
  amountExTax: createYenSchema(0),
  taxRate: taxRateSchema,
  isWithholdingEnabled: z.boolean(),
  deliveryDate: dateSchema.nullable(),
  invoiceDate: dateSchema.nullable(),
  paymentDueDate: dateSchema.nullable(),
  notes: notesSchema,
};

export const projectSchema = z.object({
  ...recordFields,
  ...editableFields,
  status: z.enum(PROJECT_STATUSES),
  deliveredAt: dateSchema.nullable(),
  invoicedAt: dateSchema.nullable(),
  paidAt: dateSchema.nullable(),
  completedAt: dateSchema.nullable(),
});

export const projectFormSchema = z.object({
  ...editableFields,
  amountExTax: createNumberInputSchema(editableFields.amountExTax),
});

export const PROJECT_DEFAULTS = {
  title: '',
  taxRate: 10,
  isWithholdingEnabled: false,
  deliveryDate: null,
  invoiceDate: null,
  paymentDueDate: null,
  notes: '',
  status: 'ordered',
  deliveredAt: null,
  invoicedAt: null,
  paidAt: null,
  completedAt: null,
};
