import fc from 'fast-check';

const WEIGHTS = {
  work: 60,
  toggle: 16,
  removePhoto: 7,
  reportProblem: 8,
  unstart: 5,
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
  breakRequests: 22,
  makeUpReplies: 8,
  failForLong: 3,
  alwaysRefuse: 1,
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
  pocket: 6,
};

const step = fc.record({
  name: fc.oneof(
    ...Object.entries(WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  // Used in turn, for the step's own choices.
  draws: fc.array(fc.nat(599), { minLength: 4, maxLength: 4 }),
  thenWaitMs: fc.constantFrom(0, 0, 30, 150, 400, 1500, 6000, 40_000),
});

const oneIn = days => fc.nat(days - 1).map(draw => draw === 0);

// Slower than 2G, so that photos of little weight take as long as real ones do there.
const slowLink = fc.record({
  shape: fc.record({
    bitsPerSecond: fc.constantFrom(12_000, 25_000, 50_000),
    roundTripMs: fc.constantFrom(300, 1500),
    hasBufferingProxy: fc.boolean(),
  }),
  photoBytes: fc.constantFrom(40_000, 120_000),
  interruption: fc.constantFrom(null, 'drop', 'stall', 'quiet drop'),
  isReported: fc.boolean(),
});

const dayPlan = fc.noBias(
  fc.record({
    platform: fc.constantFrom('android', 'ios'),
    hasSecondPhone: oneIn(4),
    isLinkSlow: oneIn(4),
    slowLink,
    hasRestore: oneIn(8),
    backupAt: fc.nat(14),
    restoreAt: fc.integer({ min: 15, max: 45 }),
    steps: fc.array(step, { minLength: 30, maxLength: 50 }),
  }),
);

export const planOfSeed = seed => {
  const [plan] = fc.sample(dayPlan, { seed, numRuns: 1 });
  const insert = (index, name) =>
    plan.steps.splice(index, 0, { name, draws: [0], thenWaitMs: 0 });
  if (plan.hasRestore) {
    insert(plan.restoreAt, 'restore');
    insert(plan.backupAt, 'backUp');
  }
  return plan;
};
