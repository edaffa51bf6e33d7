// The ledger of what agents did, held against what the admin can see.

// A late request can pass for one made this much later.
const ORDER_DOUBT_MS = 90_000;

const findings = async (world, task) => {
  const { lateWork, photos, completionNote, agentId, events } =
    await world.readTask(task);
  const withBytes = async photo => ({
    ...photo,
    bytes: await world.admin.download(photo.storageUrl),
  });
  return {
    notes: [{ note: completionNote, agentId }, ...lateWork.actions],
    photos: await Promise.all(
      [
        ...photos.map(photo => ({ ...photo, agentId, isProof: true })),
        ...lateWork.photos,
      ].map(withBytes),
    ),
    starts: [
      ...events
        .filter(event => event.kind === 'started')
        .map(({ actorId }) => ({ agentId: actorId })),
      ...lateWork.actions.filter(action => action.kind === 'start'),
    ],
    hasLateWork: lateWork.actions.length + lateWork.photos.length > 0,
  };
};

const checkTask = (day, task, found, fail) => {
  const deeds = kind =>
    day.ledger.filter(deed => deed.taskId === task.id && deed.kind === kind);
  const givenUp = day.givenUp.filter(item => item.taskId === task.id);

  const checkOnce = (deed, matches, mayBeAbsent) => {
    if (matches.length > 1) {
      fail('never doubled', deed.kind);
    } else if (matches.length === 0 && deed.isSaved && !mayBeAbsent) {
      fail('never lost', deed.kind);
    } else if (matches.some(({ agentId }) => agentId !== deed.agentId)) {
      fail('never as someone else', deed.kind);
    }
  };

  for (const deed of deeds('complete')) {
    checkOnce(
      deed,
      found.notes.filter(({ note }) => note === deed.note),
      givenUp.some(item => item.payload?.note === deed.note),
    );
  }
  const isRemoved = id => deeds('removal').some(deed => deed.photoId === id);
  for (const deed of deeds('photo')) {
    checkOnce(
      deed,
      found.photos.filter(({ bytes }) => bytes.equals(deed.bytes)),
      isRemoved(day.photoIds.get(deed.bytes)) ||
        givenUp.some(item => item.bytes === deed.bytes),
    );
  }
  for (const { photoId, isSaved } of deeds('removal')) {
    const isBack = found.photos.some(p => p.isProof && p.id === photoId);
    const wasOverruled =
      day.takenAway.has(task.id) ||
      givenUp.some(item => item.payload?.photoId === photoId);
    if (isSaved && isBack && !wasOverruled) {
      fail('never lost', 'a removed photo is still proof');
    }
  }
  for (const agent of day.agents) {
    const isTheirs = ({ agentId }) => agentId === agent.id;
    const made = deeds('start').filter(isTheirs);
    const { length: recorded } = found.starts.filter(isTheirs);
    if (recorded > made.length) {
      fail(
        made.length > 0 ? 'never doubled' : 'never as someone else',
        'start',
      );
    } else if (recorded === 0 && made.some(deed => deed.isSaved)) {
      fail('never lost', 'start');
    }
  }
  const hasRival = day.takenAway.has(task.id) || day.world.phones.length > 1;
  if (found.hasLateWork && !hasRival) {
    fail('no false conflict', 'late work on a task that stayed theirs');
  }
};

export const checkWork = async day => {
  for (const task of day.tasks) {
    checkTask(day, task, await findings(day.world, task), (check, detail) =>
      day.violations.push({ check, detail: `${task.reference}: ${detail}` }),
    );
  }
};

// Null when rival changes leave the right answer open.
const lastChoice = (day, agent) => {
  const changes = day.ledger.filter(
    ({ kind, agentId, isSaved }) =>
      agentId === agent.id &&
      ['availability', 'forced', 'signOut'].includes(kind) &&
      isSaved !== false,
  );
  const last = changes.at(-1);
  // Work may still wait on a phone that another agent holds.
  if (!last?.isSaved || last.phone.session().agentId !== agent.id) {
    return null;
  }
  const isRival = change =>
    change.phone !== last.phone &&
    (change.kind === 'signOut' ||
      day.hadClockJump ||
      last.at - change.at < ORDER_DOUBT_MS);
  return changes.some(isRival) ? null : last.availability;
};

export const checkLastChoice = async day => {
  for (const agent of day.agents) {
    const expected = lastChoice(day, agent);
    const { availability } = await day.world.readAgent(agent);
    if (expected) {
      day.world.count('last choice checked');
    }
    if (expected && availability !== expected) {
      day.violations.push({
        check: 'the last choice stands',
        detail: `chose ${expected}, and the board shows ${availability}`,
      });
    }
  }
};
