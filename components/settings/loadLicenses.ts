export interface PackageLicense {
  readonly name: string;
  /** An SPDX expression, for example "MIT". */
  readonly license: string;
  readonly paragraphs: readonly string[];
}

/** The inline `require` defers the evaluation of the texts until the list is opened. */
export function loadLicenses(): PackageLicense[] {
  const data: typeof import('@/assets/licenses.json') = require('@/assets/licenses.json');
  return data.packages.map(({ name, license, paragraphIndices }) => ({
    name,
    license,
    paragraphs: paragraphIndices.map((index) => data.paragraphs[index]),
  }));
}
