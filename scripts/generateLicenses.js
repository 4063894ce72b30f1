/**
 * Writes assets/licenses.json from the production dependencies and from every package in the source
 * maps of the production bundles. Run `npm run licenses`, which builds those bundles first.
 */
const { readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { dependencies } = require('../package.json');

const BUNDLE_DIRECTORY = process.argv[2] ?? 'dist/native';
const OUTPUT_PATH = 'assets/licenses.json';

/** Greedy, so that it matches the innermost package of a nested node_modules directory. */
const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(.*node_modules\/)?(@[^/]+\/)?[^/]+/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice)/i;

const MIT_TERMS = readText('node_modules/react/LICENSE').match(/Permission is hereby[^]*/)[0];

/** Works that ship inside a package which carries no license file for them. */
const EMBEDDED_WORKS = [
  { name: 'Feather icons', license: 'MIT', text: createMitText('Cole Bemis') },
  { name: 'Hermes', license: 'MIT', text: createMitText('Meta Platforms, Inc. and affiliates.') },
  { name: 'SQLite', license: 'Public domain', text: 'SQLite is in the public domain.' },
];

function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

function createMitText(copyrightHolder) {
  return `MIT License\n\nCopyright (c) ${copyrightHolder}\n\n${MIT_TERMS}`;
}

function listPackageDirectories() {
  const bundledDirectories = readdirSync(BUNDLE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readText(path.join(BUNDLE_DIRECTORY, fileName))).sources)
    .flatMap((source) => source.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? []);
  const directDirectories = Object.keys(dependencies).map((name) => `node_modules/${name}`);
  return [...new Set([...directDirectories, ...bundledDirectories])];
}

function readPackageLicense(directory) {
  const { name, license, author } = JSON.parse(readText(path.join(directory, 'package.json')));
  const texts = readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .map((fileName) => readText(path.join(directory, fileName)));
  if (texts.length > 0) return { name, license, text: texts.join('\n\n') };

  if (license !== 'MIT') throw new Error(`${name} has license ${license} and no license file`);
  return { name, license, text: createMitText(author?.name ?? author ?? `the authors of ${name}`) };
}

/** Removes hard line breaks, so that the text wraps to the screen. */
function splitParagraphs(text) {
  return text
    .split(/\n\s*\n|\n(?=Copyright)/)
    .map((paragraph) =>
      paragraph
        .replace(/[-=]{5,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter((paragraph) => paragraph !== '');
}

function generateLicenses() {
  const works = [...listPackageDirectories().map(readPackageLicense), ...EMBEDDED_WORKS];
  const uniqueWorks = [...new Map(works.map((work) => [work.name, work])).values()];
  uniqueWorks.sort((first, second) => first.name.localeCompare(second.name, 'en'));

  // Most licenses differ only in their copyright line, so each paragraph is stored once.
  const paragraphs = [...new Set(uniqueWorks.flatMap(({ text }) => splitParagraphs(text)))];
  const packages = uniqueWorks.map(({ name, license, text }) => ({
    name,
    license,
    paragraphIndices: splitParagraphs(text).map((paragraph) => paragraphs.indexOf(paragraph)),
  }));
  writeFileSync(OUTPUT_PATH, JSON.stringify({ packages, paragraphs }));
}

generateLicenses();
