import { expect, test } from 'vitest';

import { labeledBefore } from '../../alignment/pairing';
import { offeredBefore } from '../before-lap';

test.each([
  ['no lap for a first lap', [null], undefined],
  ['the lap just ahead', [null, null, null], '1'],
  ['a labeled lap over a nearer one', [null, null, 'before'], '2'],
  ['this job’s lap over the last job’s', [null, null, 'after', 'before'], '1'],
  ['the same lap again after a second try', [null, 'after', 'before'], '2'],
  ['no lap that is labeled after', [null, 'after'], undefined],
])('the report offers %s', (_, labels, expected) => {
  const laps = labels.map((label, index) => ({ id: String(index), label }));
  const offered = offeredBefore(laps, '0');
  expect(offered?.id).toBe(expected);

  if (offered) offered.label = 'before';
  expect(labeledBefore(laps, '0')).toBe(offered);
});
