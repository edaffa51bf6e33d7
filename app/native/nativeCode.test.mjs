import assert from 'node:assert/strict';
import { test } from 'node:test';
import { codeOf, syntaxErrorsIn } from './testing/nativeCode.mjs';

for (const [language, keyword] of [
  ['kotlin', 'fun'],
  ['swift', 'func'],
]) {
  test(`${language}: the parser notices broken code, and leaves comments out`, () => {
    for (const broken of [
      `class A { ${keyword} b() { c(1 } }`,
      `class A { ${keyword} b() {}`,
    ]) {
      assert.notDeepEqual(syntaxErrorsIn(language, broken), [], broken);
    }
    assert.equal(codeOf(language, 'a() /* b() */\n// c()'), 'a() \n');
  });
}
