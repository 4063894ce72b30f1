import fs from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../../..');

const BUILD_OUTPUT_PATTERN = /\/android\/(build|\.cxx)\//;

/** Lists the files at or under `relativePath`, relative to the project root and sorted. */
export function listProjectFiles(relativePath: string): string[] {
  const absolutePath = path.join(PROJECT_ROOT, relativePath);
  if (!fs.existsSync(absolutePath)) return [];
  if (fs.statSync(absolutePath).isFile()) return [relativePath];
  return fs
    .readdirSync(absolutePath)
    .sort()
    .flatMap((name) => listProjectFiles(`${relativePath}/${name}`))
    .filter((filePath) => !BUILD_OUTPUT_PATTERN.test(filePath));
}

export function readProjectFile(relativePath: string): string {
  return fs.readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');
}
