import {expect, test} from '@jest/globals';
import {
  findSyntaxErrorLines,
  findUnimplementedMethods,
} from '../../dev/checkPhone/syntaxTrees';

const SPECS = {
  swift: 'protocol Spec {\n  func read(path: String) throws -> Void\n}',
  kotlin: 'abstract class Spec {\n  abstract fun read(path: String): Unit\n}',
};

function countUnimplemented(language, method) {
  return findUnimplementedMethods(
    language,
    SPECS[language],
    `class Reader {\n  ${method}\n}`,
  ).length;
}

test.each([
  ['swift', 'func read(path: String) throws { try load(path) }'],
  ['kotlin', 'override fun read(path: String) { load(path) }'],
  ['kotlin', 'override fun read(path: String): Unit = load(path)'],
])('%s: "%s" implements the spec', (language, method) => {
  expect(countUnimplemented(language, method)).toBe(0);
});

test.each([
  ['swift', ''],
  ['swift', 'func read(file: String) throws { try load(file) }'],
  ['swift', 'func read(path: String) throws { /* later */ }'],
  ['swift', 'func read(path: String) throws { throw Missing() }'],
  ['swift', 'func read(path: String) throws { fatalError() }'],
  ['kotlin', 'override fun read(path: Int) { load(path) }'],
  ['kotlin', 'override fun read(path: String) {}'],
  ['kotlin', 'override fun read(path: String) { return }'],
  ['kotlin', 'override fun read(path: String) = Promise.resolved(Unit)'],
])('%s: "%s" does not implement the spec', (language, method) => {
  expect(countUnimplemented(language, method)).toBe(1);
});

test.each([
  ['swift', 'func read() {\n  load(1\n}'],
  ['swift', 'func read() {\n  load(1)\n'],
  ['kotlin', 'fun read() {\n  load(1\n}'],
  ['kotlin', 'fun read() {\n  load(1)\n'],
])('%s: %j is a syntax error', (language, source) => {
  expect(findSyntaxErrorLines(language, source)).not.toEqual([]);
});
