const { IOSConfig } = require('expo/config-plugins');
const fs = require('node:fs');
const path = require('node:path');

/** @typedef {import('expo/config-plugins').XcodeProject} XcodeProject */
/** @typedef {import('expo/config-plugins').ExportedConfigWithProps} ModConfig */

const BUNDLE_PHASE_NAME = 'Bundle React Native code and images';

/**
 * Adds the extension target, unless `project` has it, and updates its build settings.
 * @param {XcodeProject} project
 * @param {string} targetName
 * @param {ModConfig} config
 */
function addExtensionTarget(project, targetName, config) {
  const findTarget = () =>
    IOSConfig.Target.getNativeTargets(project).find(
      ([, target]) => IOSConfig.XcodeUtils.unquote(target.name) === targetName,
    )?.[1];

  // Relative to ios/. The project references the files where they are.
  const targetDirectory = `../targets/${targetName}`;
  if (!findTarget()) {
    const fileNames = fs.readdirSync(
      path.join(config.modRequest.platformProjectRoot, targetDirectory),
    );
    createTarget(project, targetName, targetDirectory, fileNames);
  }

  for (const [, { name, buildSettings }] of IOSConfig.XcodeUtils.getBuildConfigurationsForListId(
    project,
    findTarget().buildConfigurationList,
  )) {
    Object.assign(buildSettings, getBuildSettings(config, targetDirectory, name === 'Debug'));
  }
}

function createTarget(project, targetName, targetDirectory, fileNames) {
  const { objects } = project.hash.project;
  // addTarget omits the app's dependency on the extension if these sections are missing.
  objects.PBXTargetDependency ??= {};
  objects.PBXContainerItemProxy ??= {};
  const { uuid } = project.addTarget(targetName, 'app_extension');
  moveEmbedPhaseBeforeScripts(project);

  const sources = fileNames.filter((name) => name.endsWith('.swift'));
  const resources = fileNames.filter((name) => name.endsWith('.json'));
  const group = project.addPbxGroup([...sources, ...resources], targetName, targetDirectory);
  project.addToPbxGroup(group.uuid, project.getFirstProject().firstProject.mainGroup);

  project.addBuildPhase(sources, 'PBXSourcesBuildPhase', 'Sources', uuid);
  project.addBuildPhase([], 'PBXFrameworksBuildPhase', 'Frameworks', uuid);
  project.addBuildPhase(resources, 'PBXResourcesBuildPhase', 'Resources', uuid);
  copyBundlePhase(project, uuid);
}

/** Xcode reports a dependency cycle if an extension is embedded after a script that edits the app. */
function moveEmbedPhaseBeforeScripts(project) {
  const { buildPhases } = project.getFirstTarget().firstTarget;
  const embedPhase = buildPhases.pop();
  const resourcesIndex = buildPhases.findIndex(({ comment }) => comment === 'Resources');
  buildPhases.splice(resourcesIndex + 1, 0, embedPhase);
}

/** The extension gets its own copy of the JavaScript bundle and its assets. */
function copyBundlePhase(project, targetUuid) {
  const appPhase = project.buildPhaseObject(
    'PBXShellScriptBuildPhase',
    BUNDLE_PHASE_NAME,
    project.getFirstTarget().uuid,
  );
  const { buildPhase } = project.addBuildPhase(
    [],
    'PBXShellScriptBuildPhase',
    BUNDLE_PHASE_NAME,
    targetUuid,
    { shellScript: '' },
  );
  Object.assign(buildPhase, appPhase);
}

function getBuildSettings(config, targetDirectory, isDebug) {
  const { appleTeamId, bundleIdentifier } = config.ios;
  return {
    CLANG_ENABLE_MODULES: 'YES',
    CODE_SIGN_ENTITLEMENTS: `"${targetDirectory}/Extension.entitlements"`,
    CODE_SIGN_STYLE: 'Automatic',
    // The App Store requires the versions of an extension to equal those of its app.
    CURRENT_PROJECT_VERSION: IOSConfig.Version.getBuildNumber(config),
    MARKETING_VERSION: IOSConfig.Version.getVersion(config),
    ...(appleTeamId && { DEVELOPMENT_TEAM: appleTeamId }),
    ENABLE_USER_SCRIPT_SANDBOXING: 'NO',
    INFOPLIST_FILE: `"${targetDirectory}/Info.plist"`,
    IPHONEOS_DEPLOYMENT_TARGET: '16.4',
    PRODUCT_BUNDLE_IDENTIFIER: `"${bundleIdentifier}.auv3"`,
    SWIFT_VERSION: '5.0',
    TARGETED_DEVICE_FAMILY: '"1,2"',
    ...(isDebug && {
      SWIFT_ACTIVE_COMPILATION_CONDITIONS: '"$(inherited) DEBUG"',
      SWIFT_OPTIMIZATION_LEVEL: '"-Onone"',
    }),
  };
}

module.exports = { addExtensionTarget };
