import {z} from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  describeFailure,
  notesSchema,
  recordFields,
} from './fields';

const DIGIT_GROUP_SEPARATORS = /[\s\-−ー‐–—―]/g;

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

/** Returns typed `text` in half-width upper case, without hyphens or spaces. A bare 13-digit number gets its T. */
export function normalizeRegistrationNumber(text) {
  return text
    .normalize('NFKC')
    .replace(DIGIT_GROUP_SEPARATORS, '')
    .toUpperCase()
    .replace(/^\d{13}$/, 'T$&');
}

export const profileFormSchema = z.object({
  ...profileFields,
  registrationNumber: z
    .string()
    .transform(normalizeRegistrationNumber)
    .pipe(profileFields.registrationNumber),
});

export const PROFILE_DEFAULTS = {
  businessName: '',
  ownerName: '',
  address: '',
  bankDetails: '',
  registrationNumber: '',
};
