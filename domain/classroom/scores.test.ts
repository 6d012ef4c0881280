import fc from 'fast-check';
import { expect, it } from 'vitest';

import { calculateAverage, replaceTopicShare, sumTopicStats } from './scores';

it('has no average without scores', () => {
  expect(calculateAverage([])).toBeNull();
});

it('replacing a share equals summing with the new share', () => {
  const tally = fc
    .tuple(fc.nat(9), fc.integer({ min: 1, max: 9 }))
    .map(([correct, total]) => ({ correct: Math.min(correct, total), total }));
  const stats = fc.dictionary(fc.constantFrom('iqlab', 'madd', 'noon'), tally);
  fc.assert(
    fc.property(stats, stats, stats, (other, previous, next) => {
      expect(replaceTopicShare(sumTopicStats([other, previous]), previous, next)).toEqual(
        sumTopicStats([other, next]),
      );
    }),
    { seed: 1 },
  );
});
