const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const WEB_RENDERER_MODULES = {
  'react-native': 'react-native-web',
  'react-native/Libraries/Image/AssetRegistry':
    'react-native-web/dist/modules/AssetRegistry',
};

/** Maps the renderer to react-native-web for the browser preview. Phone bundles resolve as usual. */
function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  return context.resolveRequest(
    {
      ...context,
      preferNativePlatform: false,
      mainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: ['browser'],
    },
    WEB_RENDERER_MODULES[moduleName] ?? moduleName,
    platform,
  );
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {resolveRequest},
});
