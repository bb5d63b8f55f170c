export const DEV_CONFIG = {
  apiUrl: 'http://127.0.0.1:8787',
  monthlyProductId: 'app.shimebi.pro.monthly',
  yearlyProductId: 'app.shimebi.pro.yearly',
  termsUrl: 'https://shimebi.example/terms',
  privacyUrl: 'https://shimebi.example/privacy',
  sellerInformationUrl: 'https://shimebi.example/seller',
};
