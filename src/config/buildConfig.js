const VARIABLE_NAMES = {
  apiUrl: 'API_URL',
  monthlyProductId: 'MONTHLY_PRODUCT_ID',
  yearlyProductId: 'YEARLY_PRODUCT_ID',
  termsUrl: 'TERMS_URL',
  privacyUrl: 'PRIVACY_URL',
  sellerInformationUrl: 'SELLER_INFORMATION_URL',
  cloudKitApiToken: 'CLOUDKIT_API_TOKEN',
  googleWebClientId: 'GOOGLE_WEB_CLIENT_ID',
};

/** Returns the app's configuration from the build's `variables`. Throws if any is missing. */
export function parseBuildConfig(variables) {
  const missingNames = Object.values(VARIABLE_NAMES).filter(
    name => !variables[name],
  );
  if (missingNames.length > 0) {
    throw new Error(`The build's .env file lacks ${missingNames.join(', ')}`);
  }
  return Object.fromEntries(
    Object.entries(VARIABLE_NAMES).map(([key, name]) => [key, variables[name]]),
  );
}
