import type { BlockRecord } from '../../../shared/platform';
import { groupBlocks } from '../groupBlocks';

/** Returns records oldest first, with the index as the timestamp. */
function createRecords(...activities: [string, string | null][]): BlockRecord[] {
  return activities.map(([packageName, className], timestamp) => ({
    packageName,
    className,
    timestamp,
    ageMs: 0,
  }));
}

it('counts the blocks of each app and puts the most recent app first', () => {
  const groups = groupBlocks(createRecords(['a', null], ['b', null], ['a', null], ['c', null]));

  expect(groups).toMatchObject([
    { packageName: 'c', blockCount: 1, lastTimestamp: 3 },
    { packageName: 'a', blockCount: 2, lastTimestamp: 2 },
    { packageName: 'b', blockCount: 1, lastTimestamp: 1 },
  ]);
});

it('lists each known class name once, most recent first', () => {
  const groups = groupBlocks(createRecords(['a', 'Tab'], ['a', 'Main'], ['a', null], ['a', 'Tab']));

  expect(groups[0]?.classNames).toEqual(['Tab', 'Main']);
});
