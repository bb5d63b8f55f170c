import {PROFILE_DEFAULTS, profileFormSchema} from './profile';

function parseRegistrationNumber(registrationNumber) {
  return profileFormSchema.safeParse({
    ...PROFILE_DEFAULTS,
    businessName: 'Studio Sora',
    registrationNumber,
  });
}

test.each([
  'T1234567890123',
  't1234567890123',
  '1234567890123',
  'Ｔ１２３４５６７８９０１２３',
  'T1-2345-6789-0123',
  'ｔ１ー２３４５ー６７８９ー０１２３',
  'Ｔ１－２３４５−６７８９‑０１２３',
  ' T 1234　5678 90123\n',
])('reads registration number %j as T1234567890123', text => {
  expect(parseRegistrationNumber(text).data.registrationNumber).toBe(
    'T1234567890123',
  );
});

test.each(['', '　'])('reads %j as no registration number', text => {
  expect(parseRegistrationNumber(text).data.registrationNumber).toBe('');
});

test.each([
  'T',
  'T123456789012',
  'T12345678901234',
  '12345678901234',
  'A1234567890123',
  'T123456789O123',
])('rejects registration number %j and names the format', text => {
  expect(parseRegistrationNumber(text).error.issues).toMatchObject([
    {params: {reason: 'validation.registrationNumber'}},
  ]);
});
