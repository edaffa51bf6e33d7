import { selectQueue } from '../../../app/src/Store/selectors.js';
import { createWorld } from '../world/createWorld.js';
import { keepInterrupting } from '../world/interruptions.js';
import { addTask, ADMIN_STEPS } from './adminSteps.js';
import { AGENT_STEPS } from './agentSteps.js';
import { checkLastChoice, checkRecord } from './checkAvailability.js';
import { checkWork } from './checkPromise.js';
import { planOfSeed } from './dayPlan.js';
import { FAULT_STEPS } from './faultSteps.js';
import { PHONE_STEPS, pickUp } from './phoneSteps.js';
import { RESTORE_STEPS } from './restoreSteps.js';
import { endFaults } from './endFaults.js';
import { checkClaims, watchPhone } from './watchPhone.js';

const NEED_SESSION = { ...AGENT_STEPS, ...PHONE_STEPS };
const STEPS = {
  ...NEED_SESSION,
  ...ADMIN_STEPS,
  ...FAULT_STEPS,
  ...RESTORE_STEPS,
};

const slowDown = (day, { shape, photoBytes, interruption, isReported }) => {
  const { world } = day;
  world.count('slow link');
  if (shape.hasBufferingProxy) {
    world.count('buffering proxy');
  }
  Object.assign(day, { photoBytes, keepsBreaking: Boolean(interruption) });
  for (const phone of world.phones) {
    phone.link.setShape(shape);
    if (interruption) {
      keepInterrupting(
        world,
        phone,
        interruption,
        () => isReported && !day.haveFaultsEnded,
      );
    }
  }
};

const beginDay = async (world, plan) => {
  const day = {
    world,
    agents: [await world.addAgent(), await world.addAgent()],
    tasks: [],
    tasksMade: 0,
    photoBytes: 0,
    operations: [],
    givenUp: [],
    violations: [],
    takenAway: new Set(),
    wasReset: new Set(),
    signedOut: new Set(),
    aheadOfServer: new Set(),
    pocketed: new Set(),
    claims: new WeakSet(),
    photoIds: new Map(),
    holders: new Map(),
    usedBy: new Map(),
  };
  const [first, second] = day.agents;
  for (const agent of [first, first, first, second]) {
    await addTask(day, agent);
  }
  for (let left = plan.hasSecondPhone ? 2 : 1; left > 0; left -= 1) {
    const phone = await world.addPhone(first, { platform: plan.platform });
    day.holders.set(phone, first);
    day.usedBy.set(phone, new Set([first]));
    watchPhone(day, phone);
    phone.onChange.add(() =>
      phone
        .select(selectQueue)
        .photos.forEach(({ id, fileName }) =>
          day.photoIds.set(phone.files.get(fileName), id),
        ),
    );
  }
  if (plan.hasSecondPhone) {
    world.count('second phone');
  }
  await world.pass(2);
  if (plan.isLinkSlow) {
    slowDown(day, plan.slowLink);
  }
  return day;
};

const takeStep = async (day, { name, draws, thenWaitMs }) => {
  let drawn = 0;
  const draw = () => draws[drawn++ % draws.length];
  const pick = options => options[draw() % options.length];
  const phone = pick(day.world.phones);
  if (NEED_SESSION[name]) {
    await pickUp(day, phone);
  }
  if (phone.session() || !NEED_SESSION[name]) {
    await STEPS[name]({
      day,
      phone,
      pick,
      chance: odds => draw() < odds * 600,
    });
  }
  await day.world.clock.advance(thenWaitMs);
  if (phone.session() && !day.aheadOfServer.has(phone.session().key)) {
    await checkClaims(day, phone);
  }
};

const checkForCrashes = ({ world, violations }) => {
  for (const error of world.phones.flatMap(phone => phone.errors)) {
    if ((error.cause ?? error).message !== 'ENOSPC') {
      violations.push({ check: 'nothing crashes', detail: error.stack });
    }
  }
};

// Runs the day that `seed` names. Gives what went wrong, and how often
// each fault struck.
export const runDay = async (server, seed, onStep = () => {}) => {
  const plan = planOfSeed(seed);
  if (plan.hasRestore) {
    // Keeps the backup small, and clears earlier days away.
    await server.empty();
  }
  const world = await createWorld(server, { seed });
  const day = await beginDay(world, plan);
  try {
    for (const step of plan.steps) {
      onStep(step, day);
      await takeStep(day, step);
    }
    onStep({ name: 'endFaults' }, day);
    await endFaults(day, () => checkLastChoice(day));
    await checkWork(day);
    await checkRecord(day);
  } catch (error) {
    day.violations.push({ check: 'nothing crashes', detail: error.stack });
  }
  checkForCrashes(day);
  if (world.phones.some(phone => phone.link.sent(/refresh/).length > 0)) {
    world.count('token expiry');
  }
  world.end();
  return { seed, violations: day.violations, counts: world.counts };
};
