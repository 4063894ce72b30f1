const { withEntitlementsPlist, withPodfile, withXcodeProject } = require('expo/config-plugins');

const { addExtensionPods } = require('./addExtensionPods');
const { addExtensionTarget } = require('./addExtensionTarget');

/** Expo finds the modules provider by executable name, so this must be a Swift identifier. */
const TARGET_NAME = 'CitricAUv3';
const APP_GROUP_ID = 'group.app.citric.editor';

/**
 * Adds the AUv3 extension in targets/CitricAUv3 to the generated iOS project.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAudioUnit(config) {
  config = withEntitlementsPlist(config, (modConfig) => {
    modConfig.modResults['com.apple.security.application-groups'] = [APP_GROUP_ID];
    return modConfig;
  });
  config = withPodfile(config, (modConfig) => {
    modConfig.modResults.contents = addExtensionPods(modConfig.modResults.contents, TARGET_NAME);
    return modConfig;
  });
  return withXcodeProject(config, (modConfig) => {
    addExtensionTarget(modConfig.modResults, TARGET_NAME, modConfig);
    return modConfig;
  });
};
