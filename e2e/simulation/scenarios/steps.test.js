import assert from 'node:assert/strict';
import { selectPreferences } from '../../../app/src/Store/selectors.js';
import { MESSAGES } from '../../../contract/messages.js';
import { stepOfEvent, TASK_STEPS } from '../../../contract/taskSteps.js';
import { uniquePhoto } from '../world/createWorld.js';
import { controlsOf, scenario } from './scenario.js';

const NOBODY_HOME = { reason: 'nobody_home', note: 'Rang twice' };
const idsOf = photos => photos.map(({ id }) => id).sort();
const stepsOf = ({ events }) =>
  events.map(event => stepOfEvent(event)?.kind).filter(Boolean);

const outcomeOf = task => ({
  status: task.status,
  isStarted: task.startedAt !== null,
  note: task.completionNote,
  hasOpenProblem: task.hasOpenProblem,
  proof: idsOf(task.photos),
  problems: task.problems.map(({ id, reason, note, photos }) => ({
    id,
    reason,
    note,
    photos: idsOf(photos),
  })),
});

const WAYS_TO_STEP = {
  start: s => s.tap('start', s.view(s.task)),
  complete: s => s.deliver(s.task),
  problem: async s => {
    await s.addPhoto(s.task);
    await s.tap('reportProblem', s.view(s.task), NOBODY_HOME);
  },
  unstart: async s => {
    await s.tap('start', s.view(s.task));
    await s.tap('unstart', s.view(s.task));
  },
};
for (const kind of Object.keys(TASK_STEPS)) {
  scenario(
    `a queued ${kind} shows what the server will make of it`,
    async s => {
      s.phone.setSignal(false);
      await WAYS_TO_STEP[kind](s);
      await s.phone.restart();
      const pending = s.view(s.task);
      assert.ok(pending.isPending);

      s.phone.link.inject('lost reply', { only: RegExp(`/${kind}$`) });
      const outcomes = new Set();
      s.phone.onChange.add(() =>
        outcomes.add(JSON.stringify(outcomeOf(s.view(s.task)))),
      );
      await s.reconnect(10);
      const truth = await s.world.readTask(s.task);
      assert.deepEqual(outcomeOf(truth), outcomeOf(pending));
      assert.equal(outcomes.size, 1, 'the screen stood still meanwhile');
      assert.equal(stepsOf(truth).filter(step => step === kind).length, 1);
      assert.deepEqual([s.waiting(), s.notices()], [[], []]);
    },
  );
}

scenario('two visits without signal each keep their own photos', async s => {
  const visit = async () => {
    await s.tap('start', s.view(s.task));
    for (let count = 0; count < 5; count += 1) {
      await s.addPhoto(s.task);
    }
    return idsOf(s.view(s.task).photos);
  };
  s.phone.setSignal(false);
  const first = await visit();
  await s.tap('reportProblem', s.view(s.task), NOBODY_HOME);
  await s.world.pass(600);
  const second = await visit();
  await s.tap('complete', s.view(s.task), '');
  s.phone.link.inject('lost request', { only: /problem/ });
  await s.reconnect(60);

  const truth = await s.world.readTask(s.task);
  assert.deepEqual(stepsOf(truth), ['start', 'problem', 'start', 'complete']);
  assert.deepEqual(idsOf(truth.problems[0].photos), first);
  assert.deepEqual(idsOf(truth.photos), second);
  assert.deepEqual(s.waiting(), []);
});

scenario('only its own task waits for a slow photo', async s => {
  s.phone.setSignal(false);
  await s.tap('start', s.view(s.task));
  await s.addPhoto(s.task, { bytes: uniquePhoto(100_000) });
  await s.tap('complete', s.view(s.task), '');
  await s.addPhoto(s.other);
  await s.tap('reportProblem', s.view(s.other), NOBODY_HOME);
  await s.tap('start', s.view(s.other));
  await s.tap('setAvailability', 'online');
  s.phone.link.setShape({ bitsPerSecond: 50_000 });
  await s.reconnect(60);
  const answered = s.phone.link
    .sent(/start|complete|problem|availability/)
    .filter(({ status }) => status === 200);
  assert.deepEqual(
    answered.map(({ url }) => url),
    [
      `/tasks/${s.task.id}/start`,
      `/tasks/${s.other.id}/problem`,
      `/tasks/${s.other.id}/start`,
      '/agent/availability',
      `/tasks/${s.task.id}/complete`,
    ],
  );
});

scenario('a photo does not overtake a Start that was taken back', async s => {
  s.phone.setSignal(false);
  await WAYS_TO_STEP.unstart(s);
  await s.deliver(s.task);
  s.phone.link.inject('lost request', { only: /unstart/ });
  await s.reconnect(60);
  const truth = await s.world.readTask(s.task);
  assert.deepEqual(stepsOf(truth), ['start', 'unstart', 'start', 'complete']);
});

scenario(
  'a report waits for no photo, and nor does the next visit',
  async s => {
    await s.addPhoto(s.task, { bytes: Buffer.from('GIF89a') });
    await s.tap('reportProblem', s.view(s.task), NOBODY_HOME);
    await s.world.pass(3);
    assert.ok((await s.world.readTask(s.task)).hasOpenProblem);
    assert.match(s.view(s.task).problems[0].photos[0].failure, /JPEG/);
    await s.deliver(s.task);
    await s.world.pass(5);
    assert.equal((await s.world.readTask(s.task)).status, 'completed');
  },
);

scenario('Send report tapped again is one report', async s => {
  const seen = s.view(s.task);
  const report = () => s.phone.session().reportProblem(seen, NOBODY_HOME);
  await s.phone.finish(Promise.all([report(), report()]));
  await s.world.pass(3);
  await s.phone.finish(report());
  await s.world.pass(3);
  assert.equal(s.phone.link.sent(/problem/).length, 1);
});

scenario('the same problem on a second visit is a second report', async s => {
  for (let visit = 0; visit < 2; visit += 1) {
    await s.tap('reportProblem', s.view(s.task), NOBODY_HOME);
    await s.world.pass(3);
    await s.world.admin('POST', `/tasks/${s.task.id}/checked`, {});
    await s.world.pass(3);
    assert.ok(s.view(s.task).canReportProblem);
  }
  assert.equal((await s.world.readTask(s.task)).problems.length, 2);
});

scenario('a report on a cancelled task is kept as late work', async s => {
  s.phone.setSignal(false);
  await WAYS_TO_STEP.problem(s);
  await s.world.cancel(s.task);
  await s.reconnect();
  const { actions, photos } = (await s.world.readTask(s.task)).lateWork;
  assert.deepEqual([actions[0].note, photos.length], [NOBODY_HOME.note, 1]);
  assert.deepEqual([s.waiting(), s.notices()], [[], [MESSAGES.taskChanged]]);
});

const LOSES_ITS_PHOTO = {
  'whose only photo fails and is removed': async s => {
    const { id } = await s.addPhoto(s.task, { bytes: Buffer.from('GIF89a') });
    await s.tap('complete', s.view(s.task), 'Kept');
    await s.world.pass(3);
    await s.tap('removePhoto', s.view(s.task), id);
  },
  'whose photo the other phone removed': async s => {
    const { id } = await s.addPhoto(s.task);
    await s.world.pass(3);
    const second = controlsOf(s.world, await s.world.addPhone(s.agent));
    s.phone.setSignal(false);
    await s.tap('complete', s.view(s.task), 'Kept');
    await s.world.pass(3);
    await second.tap('removePhoto', second.view(s.task), id);
    await s.world.pass(3);
    await s.reconnect(10);
  },
};
for (const [how, losePhoto] of Object.entries(LOSES_ITS_PHOTO)) {
  scenario(`a Complete ${how} waits to be confirmed again`, async s => {
    await s.tap('start', s.view(s.task));
    await losePhoto(s);
    for (let count = 0; count < 3; count += 1) {
      assert.ok(s.view(s.task).canAddPhoto);
      await s.addPhoto(s.task);
      await s.world.pass(3);
    }
    assert.equal((await s.world.readTask(s.task)).status, 'in_progress');
    assert.ok(s.view(s.task).canComplete);

    const { noteDrafts } = s.phone.select(selectPreferences);
    await s.tap('complete', s.view(s.task), noteDrafts[s.task.id]);
    await s.world.pass(3);
    const truth = await s.world.readTask(s.task);
    assert.deepEqual(
      [truth.completionNote, truth.photos.length, truth.hasLateWork],
      ['Kept', 3, false],
    );
    assert.deepEqual(s.waiting(), []);
  });
}
