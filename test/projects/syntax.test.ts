import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage} from '@ast-grep/napi';
import {XMLValidator} from 'fast-xml-parser';
import {ANDROID_MAIN, findFiles, readText} from './projectFiles';

registerDynamicLanguage({kotlin, swift});

// The parser represents a missing token as a node of zero width.
const isErrorNode = node => node.kind() === 'ERROR' || node.text() === '';

const collectErrorLines = node =>
  isErrorNode(node)
    ? [node.range().start.line + 1]
    : node.children().flatMap(collectErrorLines);

const findErrorLines = (language, source) =>
  collectErrorLines(parse(language, source).root());

describe.each([
  ['swift', findFiles('ios', /\.swift$/)],
  ['kotlin', findFiles(ANDROID_MAIN, /\.kt$/)],
])('%s', (language, files) => {
  it.each(files)('parses %s', file => {
    expect(findErrorLines(language, readText(file))).toEqual([]);
  });

  it('reports an unclosed block', () => {
    expect(findErrorLines(language, 'class Broken {')).not.toEqual([]);
  });
});

it.each([
  ...findFiles('ios', /\.(plist|storyboard|xcprivacy|xcscheme)$/),
  ...findFiles(ANDROID_MAIN, /\.xml$/),
])('%s is well-formed XML', file => {
  expect(XMLValidator.validate(readText(file))).toBe(true);
});
