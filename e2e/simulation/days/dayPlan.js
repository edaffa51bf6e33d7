import fc from 'fast-check';

const WEIGHTS = {
  work: 60,
  toggle: 16,
  removePhoto: 7,
  dismiss: 3,
  pull: 6,
  assign: 14,
  editRemarks: 6,
  editAddress: 3,
  cancel: 4,
  reassign: 4,
  awayAndBack: 3,
  setOffline: 2,
  resetPassword: 1,
  troubleRequests: 22,
  makeUpReplies: 8,
  loseSignal: 6,
  failQuietly: 6,
  regainSignal: 18,
  blockStream: 1,
  kill: 3,
  killSoon: 7,
  fillDisk: 2,
  jumpClock: 2,
  restartServer: 1,
  handOver: 3,
  signOut: 1,
  foreground: 3,
};

const step = fc.record({
  name: fc.oneof(
    ...Object.entries(WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  // Drawn from in turn, for the step's own choices.
  dice: fc.array(fc.nat(599), { minLength: 4, maxLength: 4 }),
  thenWaitMs: fc.constantFrom(0, 0, 30, 150, 400, 1500, 6000, 40_000),
});

const dayPlan = fc.noBias(
  fc.record({
    hasSecondPhone: fc.nat(3).map(draw => draw === 0),
    steps: fc.array(step, { minLength: 30, maxLength: 50 }),
  }),
);

export const planOfSeed = seed => fc.sample(dayPlan, { seed, numRuns: 1 })[0];
