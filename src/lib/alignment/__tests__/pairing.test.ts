import fc from 'fast-check';
import { expect, it } from 'vitest';
import { suggestedPair } from '../pairing';

const lapsOf = (labels) => labels.map((label, index) => ({ id: String(index), label }));

it.each([
  [[null, null, null], undefined, ['1', '0']],
  [[null, 'after', null, 'before'], undefined, ['3', '1']],
  [['after', 'before', 'after', null, 'before'], '4', ['4', '2']],
  [['after', 'after', 'before'], '0', ['2', '0']],
  [[null, null], '1', ['1', '0']],
])('pairs %j, opened at %s, as %j', (labels, openedId, ids) => {
  const { before, after } = suggestedPair(lapsOf(labels), openedId);
  expect([before.id, after.id]).toEqual(ids);
});

it('always suggests an earlier lap and a later one', () => {
  const labels = fc.array(fc.constantFrom('before', 'after', null), { minLength: 2, maxLength: 6 });
  fc.assert(
    fc.property(labels, fc.option(fc.nat(7).map(String), { nil: undefined }), (each, openedId) => {
      const { before, after } = suggestedPair(lapsOf(each), openedId);
      expect(Number(before.id)).toBeGreaterThan(Number(after.id));
    }),
    { seed: 2 },
  );
});
