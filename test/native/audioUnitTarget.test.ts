import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { packStepTable } from '@/domain/packStepTable';
import { addExtensionPods } from '@/plugins/addExtensionPods';
import { addExtensionTarget } from '@/plugins/addExtensionTarget';
import { createDefaultState } from '@/services/plugin/createDefaultState';

import { listProjectFiles, PROJECT_ROOT, readProjectFile } from './support/projectFiles';
import { runPrebuild } from './support/runPrebuild';

const { getBuildConfigurationsForListId, getPbxproj, unquote } = IOSConfig.XcodeUtils;

const TARGET_NAME = 'CitricAUv3';
const APP_GROUP_ID = 'group.app.citric.editor';
const PLUG_INS_DESTINATION = 13;

let iosDirectory: string;
let project: ReturnType<typeof getPbxproj>;

beforeAll(() => {
  const outputDirectory = runPrebuild();
  iosDirectory = path.join(outputDirectory, 'ios');
  project = getPbxproj(outputDirectory);
});

const readIosFile = (filePath: string) =>
  fs.readFileSync(path.join(iosDirectory, unquote(filePath)), 'utf8');

function getObject(uuid: string) {
  const sections = Object.values<any>(project.hash.project.objects);
  return sections.find((section) => uuid in section)[uuid];
}

const getTarget = (name: string) => IOSConfig.Target.findNativeTargetByName(project, name)[1];

const listPhases = (targetName: string) =>
  getTarget(targetName).buildPhases.map(({ value }: any) => getObject(value));

function listPhaseFiles(targetName: string, isa: string) {
  const { files } = listPhases(targetName).find((phase: any) => phase.isa === isa);
  return files.map(({ value }: any) => unquote(getObject(getObject(value).fileRef).path));
}

const listBuildSettings = (targetName: string) =>
  getBuildConfigurationsForListId(project, getTarget(targetName).buildConfigurationList).map(
    ([, { buildSettings }]) => buildSettings,
  );

const readInfoPlist = (targetName: string) =>
  plist.parse(readIosFile(listBuildSettings(targetName)[0].INFOPLIST_FILE));

describe('the extension target', () => {
  test("is an app extension with the app's identifier prefix and versions", () => {
    const { CFBundleShortVersionString, CFBundleVersion } = readInfoPlist('Citric');

    expect(unquote(getTarget(TARGET_NAME).productType)).toBe(
      'com.apple.product-type.app-extension',
    );
    for (const settings of listBuildSettings(TARGET_NAME)) {
      expect(unquote(settings.PRODUCT_BUNDLE_IDENTIFIER)).toBe('app.citric.editor.auv3');
      expect(String(settings.MARKETING_VERSION)).toBe(CFBundleShortVersionString);
      expect(String(settings.CURRENT_PROJECT_VERSION)).toBe(CFBundleVersion);
    }
  });

  test('is a dependency of the app', () => {
    const [dependency] = getTarget('Citric').dependencies;

    expect(getObject(getObject(dependency.value).target)).toBe(getTarget(TARGET_NAME));
  });

  test("is embedded in PlugIns, right after the app's resources", () => {
    const phases = listPhases('Citric');
    const embedIndex = phases.findIndex(({ isa }: any) => isa === 'PBXCopyFilesBuildPhase');

    expect(listPhaseFiles('Citric', 'PBXCopyFilesBuildPhase')).toEqual([`${TARGET_NAME}.appex`]);
    expect(phases[embedIndex].dstSubfolderSpec).toBe(PLUG_INS_DESTINATION);
    expect(phases[embedIndex - 1].isa).toBe('PBXResourcesBuildPhase');
  });

  test('compiles its sources and copies the default state, from a directory that holds them', () => {
    const sources = listPhaseFiles(TARGET_NAME, 'PBXSourcesBuildPhase');
    const resources = listPhaseFiles(TARGET_NAME, 'PBXResourcesBuildPhase');

    expect(sources).toEqual(['AudioUnitViewController.swift', 'ReactNativeRuntime.swift']);
    expect(resources).toEqual(['DefaultState.json']);
    expect(
      fs.readdirSync(path.join(iosDirectory, project.pbxGroupByName(TARGET_NAME).path)),
    ).toEqual(expect.arrayContaining([...sources, ...resources]));
  });

  test("bundles JavaScript with the app's script", () => {
    const { shellScript } = listPhases(TARGET_NAME).at(-1);

    expect(shellScript).toContain('react-native-xcode.sh');
    expect(listPhases('Citric').map((phase: any) => phase.shellScript)).toContain(shellScript);
  });

  test('is not added twice by a second prebuild', () => {
    const text = project.writeSync();
    const podfile = readIosFile('Podfile');

    addExtensionTarget(project, TARGET_NAME, {
      version: readInfoPlist('Citric').CFBundleShortVersionString,
      ios: { bundleIdentifier: 'app.citric.editor' },
    } as any);

    expect(project.writeSync()).toBe(text);
    expect(addExtensionPods(podfile, TARGET_NAME)).toBe(podfile);
  });
});

describe('Info.plist', () => {
  test('B18: registers an instrument and a MIDI processor under fixed codes', () => {
    const { NSExtension } = readInfoPlist(TARGET_NAME);

    expect(NSExtension.NSExtensionPointIdentifier).toBe('com.apple.AudioUnit-UI');
    expect(NSExtension.NSExtensionAttributes.AudioComponents).toMatchObject([
      { type: 'aumu', subtype: 'ctrs', manufacturer: 'Ctrc', name: 'Citric: Citric' },
      { type: 'aumi', subtype: 'ctrm', manufacturer: 'Ctrc', name: 'Citric: Citric MIDI' },
    ]);
  });

  test('names the view controller as principal class and factory', () => {
    const { NSExtensionPrincipalClass, NSExtensionAttributes } =
      readInfoPlist(TARGET_NAME).NSExtension;

    expect(readProjectFile(`targets/${TARGET_NAME}/AudioUnitViewController.swift`)).toContain(
      `@objc(${NSExtensionPrincipalClass})`,
    );
    for (const { factoryFunction } of NSExtensionAttributes.AudioComponents) {
      expect(factoryFunction).toBe(NSExtensionPrincipalClass);
    }
  });
});

test.each(['Citric', TARGET_NAME])('%s has the App Group that the module opens', (targetName) => {
  for (const { CODE_SIGN_ENTITLEMENTS } of listBuildSettings(targetName)) {
    const entitlements = plist.parse(readIosFile(CODE_SIGN_ENTITLEMENTS));
    expect(entitlements['com.apple.security.application-groups']).toEqual([APP_GROUP_ID]);
  }
  expect(readProjectFile('modules/citric-plugin/ios/CitricAppGroupModule.swift')).toContain(
    `"${APP_GROUP_ID}"`,
  );
});

describe('the Podfile', () => {
  test('links React Native and the Expo modules without the development client', () => {
    const [, targetBlock] = readIosFile('Podfile').split(`\ntarget '${TARGET_NAME}' do\n`);

    expect(targetBlock).toMatch(/use_expo_modules!\(exclude: .*expo-dev-launcher/);
    expect(targetBlock).toMatch(/use_native_modules![\s\S]+use_react_native![\s\S]+\nend\n$/);
  });

  test('lets the pods use the application API', () => {
    expect(readIosFile('Podfile')).toMatch(
      /post_install do[\s\S]+\['APPLICATION_EXTENSION_API_ONLY'\] = 'NO'/,
    );
  });

  test("adds React Native's privacy manifest to the extension after generating it", () => {
    expect(readIosFile('Podfile')).toMatch(
      /react_native_post_install\([\s\S]+'CitricAUv3'.+\n.+add_file_reference\(privacy_manifest/,
    );
  });
});

test.each([
  ['apple', ['CitricAppGroupModule', 'CitricPluginModule']],
  ['android', undefined],
])("autolinking on %s finds the plugin's modules: %s", (platform, expectedClasses) => {
  const output = execFileSync(
    'npx',
    ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'],
    { cwd: PROJECT_ROOT, encoding: 'utf8' },
  );
  const pluginPackage = JSON.parse(output).modules.find(
    ({ packageName }: any) => packageName === 'citric-plugin',
  );

  expect(pluginPackage?.modules.map((entry: any) => entry.class)).toEqual(expectedClasses);
});

test('B4: only the factory method creates an audio unit', () => {
  const source = ['modules', 'targets']
    .flatMap(listProjectFiles)
    .filter((filePath) => filePath.endsWith('.swift'))
    .map(readProjectFile)
    .join('\n');

  const [textBefore, ...textsAfter] = source.split('CitricAudioUnit(');

  expect(textsAfter).toHaveLength(1);
  expect(textBefore.slice(textBefore.lastIndexOf('func '))).toMatch(/^func createAudioUnit\(/);
});

test('DefaultState.json is current (npm run generate:plugin-state)', () => {
  const { table, midiChannel } = createDefaultState();

  expect(JSON.parse(readProjectFile(`targets/${TARGET_NAME}/DefaultState.json`))).toEqual({
    rows: packStepTable(table),
    stepsPerBeat: table.stepsPerBeat,
    midiChannel,
  });
});
