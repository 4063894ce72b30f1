import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { PROJECT_ROOT, readProjectFile } from './support/projectFiles';

const MODULE_DIRECTORY = 'modules/citric-audio';

function resolveAudioPackage(platform: string) {
  const output = execFileSync(
    'npx',
    ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'],
    { cwd: PROJECT_ROOT, encoding: 'utf8' },
  );
  return JSON.parse(output).modules.find(
    ({ packageName }: { packageName: string }) => packageName === 'citric-audio',
  );
}

test('iOS links one pod whose directory contains the engine, and both module classes exist', () => {
  const { pods, modules } = resolveAudioPackage('apple');

  expect(pods).toEqual([
    { podName: 'CitricAudio', podspecDir: path.join(PROJECT_ROOT, MODULE_DIRECTORY) },
  ]);
  expect(modules).toHaveLength(2);
  for (const { class: className } of modules) {
    expect(readProjectFile(`${MODULE_DIRECTORY}/ios/${className}.swift`)).toContain(
      `public final class ${className}: Module`,
    );
  }
});

test('Android links one library, and both module classes exist', () => {
  const { projects } = resolveAudioPackage('android');

  expect(projects).toHaveLength(1);
  expect(projects[0].packages).toEqual(['app.citric.audio.KeyCapturePackage']);
  expect(projects[0].modules).toHaveLength(2);
  for (const { classifier } of projects[0].modules) {
    const classPath = classifier.replaceAll('.', '/');
    expect(readProjectFile(`${MODULE_DIRECTORY}/android/src/main/java/${classPath}.kt`)).toContain(
      `class ${path.basename(classPath)} : Module()`,
    );
  }
});
