import {z} from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  describeFailure,
  notesSchema,
  recordFields,
} from './fields';

export const profileFields = {
  businessName: createRequiredTextSchema(60),
  ownerName: createTextSchema(60),
  address: notesSchema,
  bankDetails: notesSchema,
  registrationNumber: z
    .string()
    .refine(
      number => /^(T\d{13})?$/.test(number),
      describeFailure('validation.registrationNumber'),
    ),
};

export const profileSchema = z.object({...recordFields, ...profileFields});
