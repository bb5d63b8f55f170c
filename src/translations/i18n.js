import {createInstance} from 'i18next';
import {formatYen} from '~domain/money';
import * as en from './en';
import * as ja from './ja';

export const i18n = createInstance();

i18n.init({
  resources: {en: {translation: {...en}}, ja: {translation: {...ja}}},
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt user text.
  interpolation: {escapeValue: false},
});

i18n.services.formatter.add('yen', formatYen);
