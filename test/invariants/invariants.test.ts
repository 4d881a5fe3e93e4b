import fc from 'fast-check';
import { checkMessage } from './checkInvariants';
import { runSequence } from './runSequence';
import { sequenceArbitrary } from './steps';

const SEQUENCE_COUNT = Number(process.env.INVARIANT_SEQUENCES ?? 300);
const SEED = Number(process.env.INVARIANT_SEED ?? 1);
const TIMEOUT_MS = 60_000 + SEQUENCE_COUNT * 200;

afterEach(() => jest.restoreAllMocks());

// docs/formats.md lists the invariants by number, and the cases that are excluded.
it(
  'keeps every invariant through random actions, faults and crashes',
  async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);

    await fc.assert(
      fc.asyncProperty(sequenceArbitrary, async sequence => {
        warn.mockClear();
        await runSequence(sequence);
        checkMessage(warn.mock.calls.join('\n'));
      }),
      { numRuns: SEQUENCE_COUNT, seed: SEED, includeErrorInReport: true },
    );
  },
  TIMEOUT_MS,
);
