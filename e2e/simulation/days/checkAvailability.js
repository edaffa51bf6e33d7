// The switch, as the admin sees it, held against what the agent did.

// A request is dated late by as long as it was on the way.
const TRANSIT_MS = 1500;
const LATE_TRANSIT_MS = 45_000;

const changesOf = (day, agent) =>
  day.operations.filter(
    operation =>
      operation.agentId === agent.id &&
      'availability' in operation &&
      operation.isSaved !== false,
  );

// Null when rival changes leave the right answer open.
const lastChoice = (day, agent) => {
  const changes = changesOf(day, agent).filter(({ kind }) => kind !== 'signIn');
  const last = changes.at(-1);
  // Work may still wait on a phone that another agent holds.
  if (
    last?.kind !== 'availability' ||
    !last.isSaved ||
    last.phone.session().agentId !== agent.id
  ) {
    return null;
  }
  const isRival = change =>
    change.phone !== last.phone &&
    (day.hadClockJump || last.at - change.at < 2 * LATE_TRANSIT_MS);
  return changes.some(isRival) ? null : last.availability;
};

export const checkLastChoice = async day => {
  for (const agent of day.agents) {
    const expected = !day.wasRestored && lastChoice(day, agent);
    if (expected) {
      day.world.count('last choice checked');
      const { availability } = await day.world.readAgent(agent);
      if (availability !== expected) {
        day.violations.push({
          check: 'the last choice stands',
          detail: `chose ${expected}, and the board shows ${availability}`,
        });
      }
    }
  }
};

// Each of `changes`, oldest first, lasts until the next.
const periodsOf = (changes, now) =>
  changes.map((change, index) => ({
    ...change,
    until: changes[index + 1]?.at ?? now,
  }));

const overlapMs = (one, other) =>
  Math.max(Math.min(one.until, other.until) - Math.max(one.at, other.at), 0);

const recordedPeriods = async ({ world }, { id }) => {
  const path = `/agents/${id}/availability?limit=100`;
  const { changes } = await world.admin('GET', path);
  const entries = changes.map(one => ({ ...one, at: Date.parse(one.at) }));
  const beginning = { availability: 'offline', at: 0 };
  return periodsOf([beginning, ...entries.reverse()], world.clock.now());
};

// From each tap, sign-out or admin's change until the next, the record agrees.
export const checkRecord = async day => {
  const { world } = day;
  if (day.wasRestored || day.hadClockJump || day.mayLoseSignOut) {
    return;
  }
  const wasAnyLate = world.phones
    .flatMap(phone => phone.link.sent(/availability|logout/))
    .some(({ fault }) => /(late|doubled) request/.test(fault));
  const allowedMs = 2 * (wasAnyLate ? LATE_TRANSIT_MS : TRANSIT_MS);

  for (const agent of day.agents) {
    const recorded = await recordedPeriods(day, agent);
    const actual = periodsOf(changesOf(day, agent), world.clock.now());
    const isInDoubt = (period, index) =>
      !period.availability ||
      !period.isSaved ||
      actual
        .slice(0, index)
        .some(
          one => one.phone !== period.phone && period.at - one.at < allowedMs,
        );
    for (const period of actual.filter((...args) => !isInDoubt(...args))) {
      world.count('record checked');
      const wrongMs = recorded
        .filter(({ availability }) => availability !== period.availability)
        .reduce((sum, other) => sum + overlapMs(period, other), 0);
      if (wrongMs > allowedMs) {
        day.violations.push({
          check: 'the record of Online time is true',
          detail: `${period.kind} made them ${period.availability}, and the record differs for ${wrongMs} ms`,
        });
      }
    }
  }
};
