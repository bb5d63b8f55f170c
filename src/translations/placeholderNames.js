import {i18n} from './i18n';

/** Returns the names, in the app's language, of an undeleted client and project whose content was purged. */
export function getPlaceholderNames() {
  return {
    client: i18n.t('cloud.recoveredClient'),
    project: i18n.t('cloud.recoveredProject'),
  };
}
