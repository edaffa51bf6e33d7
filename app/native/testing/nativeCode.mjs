import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { read } from './projectFiles.mjs';

registerDynamicLanguage({ kotlin, swift });

const descendantsOf = node =>
  node.children().flatMap(child => [child, ...descendantsOf(child)]);

// The parser stands an empty leaf in for a token that is missing.
const isError = node =>
  node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');

export const syntaxErrorsIn = (language, text) => {
  const root = parse(language, text).root();
  return [root, ...descendantsOf(root)]
    .filter(isError)
    .map(node => `line ${node.range().start.line + 1}: ${node.kind()}`);
};

// Without its comments, so that no check passes on code that is commented out.
export const codeOf = (language, text) => {
  const root = parse(language, text).root();
  return root.commitEdits(
    descendantsOf(root)
      .filter(node => node.kind().endsWith('comment'))
      .map(comment => comment.replace('')),
  );
};

export const readCode = (folder, file) =>
  codeOf(file.endsWith('.kt') ? 'kotlin' : 'swift', read(folder, file));
