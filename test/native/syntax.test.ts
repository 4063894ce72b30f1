import Parser from 'web-tree-sitter';

import { listProjectFiles, readProjectFile } from './support/projectFiles';

// Objective-C++ is not checked: no tree-sitter grammar accepts Objective-C and C++ in one file.
const LANGUAGES = [
  { grammar: 'swift', extension: '.swift', invalidSource: 'func play( {' },
  { grammar: 'kotlin', extension: '.kt', invalidSource: 'fun play( {' },
];
const SOURCE_FILES = ['modules', 'targets'].flatMap(listProjectFiles);

function listSyntaxErrors(node: Parser.SyntaxNode): string[] {
  if (node.type === 'ERROR' || node.isMissing()) {
    return [`line ${node.startPosition.row + 1}: ${node.type} ${node.text.slice(0, 60)}`];
  }
  return node.hasError() ? node.children.flatMap(listSyntaxErrors) : [];
}

beforeAll(() => Parser.init());

describe.each(LANGUAGES)('$grammar syntax', ({ grammar, extension, invalidSource }) => {
  let parser: Parser;

  beforeAll(async () => {
    const grammarPath = require.resolve(`tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`);
    parser = new Parser();
    parser.setLanguage(await Parser.Language.load(grammarPath));
  });

  test('the grammar rejects invalid source', () => {
    expect(listSyntaxErrors(parser.parse(invalidSource).rootNode)).not.toEqual([]);
  });

  test.each(SOURCE_FILES.filter((file) => file.endsWith(extension)))('%s parses', (file) => {
    expect(listSyntaxErrors(parser.parse(readProjectFile(file)).rootNode)).toEqual([]);
  });
});
