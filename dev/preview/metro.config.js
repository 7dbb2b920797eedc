const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('../../metro.config');

/** The preview's only setting: react-native-web is the renderer in a browser. */
module.exports = mergeConfig(appConfig, {
  resolver: {
    platforms: ['web'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        {
          ...context,
          preferNativePlatform: false,
          mainFields: ['browser', 'module', 'main'],
        },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: { getModulesRunBeforeMainModule: () => [] },
});
