import * as fc from 'fast-check';

const FRAGMENTS = [
  ...'\0\n"\',;<>&[]{}()-',
  '',
  '1e999',
  'null',
  '\\ud800',
  '&#0;',
  '&#xD800;',
  '__proto__',
];

/** Returns an arbitrary of `text` with a few short ranges replaced by fragments that break parsers. */
export function createMutationArbitrary(text) {
  const editArbitrary = fc.tuple(fc.nat(text.length), fc.nat(8), fc.constantFrom(...FRAGMENTS));
  const applyEdit = (result, [start, length, fragment]) =>
    result.slice(0, start) + fragment + result.slice(start + length);
  return fc
    .array(fc.noBias(editArbitrary), { minLength: 1, maxLength: 3 })
    .map((edits) => edits.reduce(applyEdit, text));
}
