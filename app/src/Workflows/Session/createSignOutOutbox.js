import { logOut } from '../../Requests/authRequests.js';
import { createLoop } from '../createLoop.js';

// Sign-outs that the server has yet to hear of.
export const createSignOutOutbox = ({
  device,
  clock,
  keychain,
  connection,
}) => {
  let unsent = [];
  let isSaved = true;

  // With a keychain that fails, signing out must still work.
  const keep = list => {
    unsent = list;
    isSaved = true;
    const saving =
      list.length > 0
        ? keychain.write('signOuts', list)
        : keychain.remove('signOuts');
    return saving.catch(error => {
      isSaved = false;
      device.reportError(error);
    });
  };

  const loop = createLoop({
    clock,
    device,
    step: async () => {
      if (!isSaved) {
        await keep(unsent);
      }
      while (unsent.length > 0) {
        const [signOut] = unsent;
        await logOut(connection.http, signOut, clock);
        await keep(unsent.filter(other => other !== signOut));
      }
    },
  });

  return {
    load: async () => {
      unsent = (await keychain.read('signOuts')) ?? [];
    },
    has: sessionKey => unsent.some(({ key }) => key === sessionKey),
    add: signOut => keep([...unsent, signOut]),
    send: loop.wake,
    stop: loop.stop,
  };
};
