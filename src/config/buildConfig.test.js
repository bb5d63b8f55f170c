import {parseBuildConfig} from './buildConfig';

const VARIABLES = {
  API_URL: 'https://api.shimebi.example',
  MONTHLY_PRODUCT_ID: 'monthly',
  YEARLY_PRODUCT_ID: 'yearly',
  TERMS_URL: 'https://shimebi.example/terms',
  PRIVACY_URL: 'https://shimebi.example/privacy',
  SELLER_INFORMATION_URL: 'https://shimebi.example/seller',
  CLOUDKIT_API_TOKEN: 'api-token',
  GOOGLE_WEB_CLIENT_ID: 'client-id',
};

test('maps each variable to its configuration key', () => {
  expect(parseBuildConfig(VARIABLES)).toEqual({
    apiUrl: 'https://api.shimebi.example',
    monthlyProductId: 'monthly',
    yearlyProductId: 'yearly',
    termsUrl: 'https://shimebi.example/terms',
    privacyUrl: 'https://shimebi.example/privacy',
    sellerInformationUrl: 'https://shimebi.example/seller',
    cloudKitApiToken: 'api-token',
    googleWebClientId: 'client-id',
  });
});

test('names every missing or empty variable', () => {
  expect(() =>
    parseBuildConfig({...VARIABLES, API_URL: '', TERMS_URL: undefined}),
  ).toThrow('lacks API_URL, TERMS_URL');
});
