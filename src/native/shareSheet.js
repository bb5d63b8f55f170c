import Share from 'react-native-share';

export const shareSheet = {
  /** Opens the share sheet. Android shares only a `path` under the cache directory. A cancel resolves. */
  shareFile: ({path, mimeType}) =>
    Share.open({url: `file://${path}`, type: mimeType, failOnCancel: false}),
};
