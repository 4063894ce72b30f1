import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { listProjectFiles, PROJECT_ROOT } from './projectFiles';

const INPUT_PATHS = [
  'app.config.ts',
  'assets',
  'index.ts',
  'modules',
  'package-lock.json',
  'package.json',
  'plugins',
  'targets',
  'tsconfig.json',
];

/**
 * Runs `expo prebuild` on a temporary copy of the project and returns the copy's root, which holds
 * ios/ and android/. Test files share the result until an input changes, so they must not modify it.
 */
export function runPrebuild(): string {
  const inputFiles = INPUT_PATHS.flatMap(listProjectFiles);
  const outputDirectory = path.join(os.tmpdir(), `citric-prebuild-${hashFiles(inputFiles)}`);
  if (fs.existsSync(outputDirectory)) return outputDirectory;

  const stagingDirectory = fs.mkdtempSync(`${outputDirectory}-`);
  try {
    generateNativeProjects(inputFiles, stagingDirectory);
    // Another Jest worker can have finished first.
    if (!fs.existsSync(outputDirectory)) fs.renameSync(stagingDirectory, outputDirectory);
  } finally {
    fs.rmSync(stagingDirectory, { recursive: true, force: true });
  }
  return outputDirectory;
}

function hashFiles(relativePaths: string[]): string {
  const hash = createHash('sha256');
  for (const relativePath of relativePaths) {
    const absolutePath = path.join(PROJECT_ROOT, relativePath);
    hash.update(absolutePath).update(fs.readFileSync(absolutePath));
  }
  return hash.digest('hex').slice(0, 16);
}

function generateNativeProjects(inputFiles: string[], directory: string): void {
  for (const relativePath of inputFiles) {
    fs.cpSync(path.join(PROJECT_ROOT, relativePath), path.join(directory, relativePath));
  }
  fs.symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));

  const templatePath = path.join(PROJECT_ROOT, 'node_modules/expo/template.tgz');
  execFileSync('npx', ['expo', 'prebuild', '--no-install', '--template', templatePath], {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}
