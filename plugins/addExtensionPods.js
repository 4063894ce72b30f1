/** These packages take over the application's window, which an extension does not have. */
const EXCLUDED_PACKAGES = [
  'expo-dev-client',
  'expo-dev-launcher',
  'expo-dev-menu',
  'expo-splash-screen',
];

const APP_PODS_PATTERN = /^target '.+' do\n {2}use_expo_modules!\n([\s\S]+?)\n {2}post_install /m;
const POST_INSTALL_CALL_PATTERN = /^ {4}react_native_post_install\(\n[\s\S]+?^ {4}\)\n/m;

const ALLOW_APPLICATION_API = `
    # CocoaPods restricts every pod that an extension links to the extension API, but
    # expo-modules-core references UIApplication.shared.
    installer.pods_project.targets.each do |pod_target|
      pod_target.build_configurations.each do |build_configuration|
        build_configuration.build_settings['APPLICATION_EXTENSION_API_ONLY'] = 'NO'
      end
    end
`;

function createPrivacyManifestStep(targetName) {
  return `
    # The App Store requires a privacy manifest beside each executable. React Native generates one
    # for all pods, but adds it to the app only.
    user_project = installer.aggregate_targets.first.user_project
    privacy_manifest = user_project.files.find { |file| file.path&.end_with?('PrivacyInfo.xcprivacy') }
    extension_target = user_project.native_targets.find { |target| target.name == '${targetName}' }
    extension_target.resources_build_phase.add_file_reference(privacy_manifest, true)
    user_project.save
`;
}

/**
 * Returns `podfile` with a target that repeats the app's React Native setup.
 * @param {string} podfile
 * @param {string} targetName
 * @returns {string}
 */
function addExtensionPods(podfile, targetName) {
  if (podfile.includes(`target '${targetName}' do`)) return podfile;

  const reactNativeSetup = APP_PODS_PATTERN.exec(podfile)?.[1];
  if (reactNativeSetup === undefined || !POST_INSTALL_CALL_PATTERN.test(podfile)) {
    throw new Error('The Podfile lacks use_expo_modules! or react_native_post_install.');
  }
  const postInstallSteps = ALLOW_APPLICATION_API + createPrivacyManifestStep(targetName);
  return `${podfile.replace(POST_INSTALL_CALL_PATTERN, (call) => call + postInstallSteps)}
target '${targetName}' do
  use_expo_modules!(exclude: %w[${EXCLUDED_PACKAGES.join(' ')}])
${reactNativeSetup}end
`;
}

module.exports = { addExtensionPods };
