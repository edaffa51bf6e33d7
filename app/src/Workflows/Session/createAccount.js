import pLimit from 'p-limit';
import { logIn } from '../../Requests/authRequests.js';
import { CANNOT_SAVE } from '../../Store/createWriter.js';
import {
  decode,
  encode,
  KEYS,
  NewerFormatError,
  readText,
} from '../../Store/documents.js';
import { isAvailability } from '../../Store/queueItems.js';
import {
  selectAgent,
  selectQueue,
  selectSaved,
} from '../../Store/selectors.js';
import { blocked, signedIn, signedOut } from '../../Store/sessionSlice.js';
import {
  countWaiting,
  holdsUnsentWork,
  peekQueue,
} from '../../Store/storedQueue.js';
import { dropSavedState, loadWork, storeWork } from '../../Store/storedWork.js';
import { availabilityDropped, workSlice } from '../../Store/workSlice.js';
import { sweepPhotoFiles } from '../Sync/createPhotoStore.js';
import { createSignOutOutbox } from './createSignOutOutbox.js';
import { createKeychain } from './createKeychain.js';
import { openSession } from './openSession.js';
import { countUnsentWork } from './sendWaiting.js';

const CANNOT_OPEN =
  'Its saved data could not be opened, and was not changed. Check that storage is not full or blocked, then try again or restart the app.';

const explainSaveFailure = cause => {
  throw cause instanceof NewerFormatError
    ? cause
    : new Error(CANNOT_SAVE, { cause });
};

// What Sign-in offers to the next person.
const signInHints = ({ loginId, country }) => ({
  lastLoginId: loginId,
  lastCountry: country,
});

// Who is signed in on this phone. Sessions begin and end one at a time.
export const createAccount = ({ queryClient, ...shared }) => {
  const { device, clock, store, connection } = shared;
  const { storage, reportError } = device;
  const runExclusive = pLimit(1);
  const keychain = createKeychain(device);
  const signOuts = createSignOutOutbox({ ...shared, keychain });
  // The keychain outlives an uninstall and this record does not, so a session
  // counts only if the record names its key.
  let phone = {};
  let session = null;
  let signingIn = null;

  const savePhoneRecord = changes => {
    phone = { ...phone, ...changes };
    return storage.setMany({ [KEYS.phone]: encode(phone) });
  };

  const open = (record, work, signInPassword) => {
    store.dispatch(signedIn({ key: record.key, work }));
    session = openSession({
      ...shared,
      record,
      signInPassword,
      keychain,
      onEnded: reason => end(record.key, reason),
    });
  };

  // Safe to repeat, so a start finishes whatever a kill cut short.
  const clearSessionData = async () => {
    const { lastAgentId: agentId } = phone;
    await dropSavedState(storage);
    const queue = agentId && (await peekQueue(storage, agentId));
    if (queue) {
      await sweepPhotoFiles(device, agentId, () => ({ queue }));
    }
    return {
      waiting: queue ? countWaiting(queue) : 0,
      isHeld: await holdsUnsentWork(storage),
    };
  };

  const showSignIn = async () => {
    const { lastLoginId = '', lastCountry, endReason: message } = phone;
    const { waiting = 0, isHeld = false } =
      (await clearSessionData().catch(reportError)) ?? {};
    store.dispatch(
      signedOut({
        lastLoginId,
        lastCountry,
        ending: message ? { message, waiting } : null,
        holdsUnsentWork: isHeld,
      }),
    );
    queryClient.clear();
  };

  const forgetSession = async changes => {
    await savePhoneRecord({ sessionKey: null, ...changes }).catch(reportError);
    await keychain.remove('session').catch(reportError);
    await showSignIn();
  };

  const queueSignOut = () => {
    const queue = selectQueue(store.getState());
    return signOuts.add({
      key: session.key,
      refreshToken: session.refreshToken(),
      waiting: countUnsentWork(queue),
      createdAt: new Date(clock.now()).toISOString(),
      clockCheck: selectSaved(store.getState()).clockCheck,
      taps: queue.actions.filter(isAvailability),
    });
  };

  // With no `endReason`, the agent signed out.
  const end = (key, endReason = null) =>
    runExclusive(async () => {
      if (session?.key !== key) {
        return;
      }
      if (!endReason) {
        await queueSignOut();
      }
      await session.close({ dropAvailability: !endReason });
      await forgetSession({
        endReason,
        ...signInHints(selectAgent(store.getState())),
      });
      session = null;
      signOuts.send();
    });

  const resume = async () => {
    const stored = decode(await readText(storage, KEYS.phone));
    phone = stored ?? {};
    if (!stored) {
      await Promise.all(['session', 'signOuts'].map(keychain.remove)).catch(
        reportError,
      );
    }
    await signOuts.load();
    const record = await keychain.read('session');
    if (!record || record.key !== phone.sessionKey) {
      await (record ? forgetSession() : showSignIn());
      return;
    }
    const work = await loadWork(device, record.agent);
    if (!signOuts.has(record.key)) {
      open(record, work);
      return;
    }
    // The app was killed while signing out.
    const dropped = workSlice.reducer(work, availabilityDropped());
    await storeWork(storage, record.agent.id, work, dropped);
    await forgetSession({ endReason: null, ...signInHints(work.saved.agent) });
  };

  const signIn = async credentials => {
    // Every try has one key until a session opens, so that a try which reaches
    // the server late does not replace that session.
    const signInKey = phone.signInKey ?? device.newId();
    await savePhoneRecord({ signInKey }).catch(explainSaveFailure);
    const { agent, ...tokens } = await logIn(
      connection.http,
      {
        ...credentials,
        device: await device.describe(),
      },
      signInKey,
    );
    const record = { key: device.newId(), agent, tokens };
    try {
      await dropSavedState(storage);
      const work = await loadWork(device, agent);
      await keychain.write('session', record);
      await savePhoneRecord({
        sessionKey: record.key,
        lastAgentId: agent.id,
        ...signInHints(agent),
        endReason: null,
        signInKey: null,
      });
      open(record, work, credentials.password);
    } catch (cause) {
      explainSaveFailure(cause);
    }
  };

  const stopListening = connection.onRetryTrigger(signOuts.send);

  return {
    session: () => session,
    start: () =>
      runExclusive(async () => {
        if (session) {
          return;
        }
        await resume().catch(error => {
          reportError(error);
          const isNewer = error instanceof NewerFormatError;
          store.dispatch(blocked(isNewer ? error.message : CANNOT_OPEN));
        });
        signOuts.send();
      }),
    // One request, however often it is called meanwhile.
    signIn: credentials =>
      (signingIn ??= runExclusive(() => session ?? signIn(credentials)).finally(
        () => {
          signingIn = null;
        },
      )),
    // For the next start's Sign-in. Call it only while nobody is signed in.
    rememberLoginId: lastLoginId =>
      runExclusive(savePhoneRecord, { lastLoginId }).catch(reportError),
    signOut: () => end(session?.key ?? null),
    stop: () => {
      stopListening();
      signOuts.stop();
      return runExclusive(() => session?.close());
    },
  };
};
