import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');
const ENGINE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules/citric-audio/cpp');
const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules/.cache/citric-engine');
const COMPILER = process.env.CXX ?? 'c++';
const BASE_FLAGS = ['-std=c++17', '-O2', '-Wall', '-Wextra', '-pthread'];

/** Returns the compiler flags for `sanitizers` in CI, and no flags elsewhere. */
export function getSanitizerFlags(sanitizers: string): string[] {
  return process.env.CI ? ['-g', `-fsanitize=${sanitizers}`, '-fno-sanitize-recover=all'] : [];
}

/** Compiles a source file of this directory with the engine. Returns the cached binary's path. */
export function compileProgram(sourceFileName: string, extraFlags: string[]): string {
  const flags = [...BASE_FLAGS, ...extraFlags];
  const filePaths = [
    path.join(__dirname, sourceFileName),
    ...readdirSync(ENGINE_DIRECTORY).map((fileName) => path.join(ENGINE_DIRECTORY, fileName)),
  ];
  const hash = createHash('sha256').update([COMPILER, ...flags].join(' '));
  filePaths.forEach((filePath) => hash.update(readFileSync(filePath)));
  const binaryPath = path.join(CACHE_DIRECTORY, hash.digest('hex'));
  if (existsSync(binaryPath)) return binaryPath;

  // The rename is atomic, so a parallel Jest worker never runs a partly written binary.
  const temporaryPath = `${binaryPath}.${process.pid}`;
  const sourcePaths = filePaths.filter((filePath) => filePath.endsWith('.cpp'));
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  execFileSync(COMPILER, [...flags, '-I', ENGINE_DIRECTORY, ...sourcePaths, '-o', temporaryPath]);
  renameSync(temporaryPath, binaryPath);
  return binaryPath;
}
