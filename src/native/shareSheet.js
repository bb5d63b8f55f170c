import Share from 'react-native-share';

export const shareSheet = {
  /**
   * Opens the share sheet. Android shares only a `path` under the cache directory. A cancel resolves.
   * The URL is percent-encoded because Android finds no file type in a URL with Japanese characters.
   */
  shareFile: ({path, mimeType}) =>
    Share.open({
      url: `file://${path.split('/').map(encodeURIComponent).join('/')}`,
      type: mimeType,
      failOnCancel: false,
    }),
};
