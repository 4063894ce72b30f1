const { withPodfile, withXcodeProject } = require('expo/config-plugins');

const { addExtensionPods } = require('./addExtensionPods');
const { addExtensionTarget } = require('./addExtensionTarget');

/** Expo finds the modules provider by executable name, so this must be a Swift identifier. */
const TARGET_NAME = 'CitricAUv3';

/**
 * Adds the AUv3 extension in targets/CitricAUv3 to the generated iOS project.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAudioUnit(config) {
  config = withPodfile(config, (modConfig) => {
    modConfig.modResults.contents = addExtensionPods(modConfig.modResults.contents, TARGET_NAME);
    return modConfig;
  });
  return withXcodeProject(config, (modConfig) => {
    addExtensionTarget(modConfig.modResults, TARGET_NAME, modConfig);
    return modConfig;
  });
};
