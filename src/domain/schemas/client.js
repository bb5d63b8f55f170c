import {z} from 'zod';
import {BUSINESS_DAY_CONVENTIONS} from '~domain/paymentTerms';
import {
  createIntegerSchema,
  createNumberInputSchema,
  createRequiredTextSchema,
  createTextSchema,
  describeFailure,
  notesSchema,
  recordFields,
} from './fields';

export const HONORIFICS = ['御中', '様'];
export const MAX_MONTH_OFFSET = 3;

const closingTermsSchema = z
  .object({
    closingDay: createIntegerSchema(1, 31),
    monthOffset: createIntegerSchema(0, MAX_MONTH_OFFSET),
    paymentDay: createIntegerSchema(1, 31),
    businessDayConvention: z.enum(BUSINESS_DAY_CONVENTIONS),
  })
  .refine(
    terms => terms.monthOffset > 0 || terms.paymentDay >= terms.closingDay,
    describeFailure('validation.paymentBeforeClosing'),
  );

const emailSchema = createTextSchema(254)
  .normalize('NFKC')
  .refine(
    email => email === '' || z.regexes.html5Email.test(email),
    describeFailure('validation.email'),
  );

const clientFields = {
  name: createRequiredTextSchema(60),
  honorific: z.enum(HONORIFICS),
  contactName: createTextSchema(60),
  email: emailSchema,
  address: notesSchema,
  paymentTermDays: createIntegerSchema(0, 120),
  closingTerms: closingTermsSchema.nullable(),
  isWithholdingEnabled: z.boolean(),
  notes: notesSchema,
};

export const clientSchema = z.object({...recordFields, ...clientFields});

export const clientFormSchema = z.object({
  ...clientFields,
  paymentTermDays: createNumberInputSchema(clientFields.paymentTermDays),
});

export const CLIENT_DEFAULTS = {
  name: '',
  honorific: '御中',
  contactName: '',
  email: '',
  address: '',
  paymentTermDays: 30,
  closingTerms: null,
  isWithholdingEnabled: false,
  notes: '',
};
