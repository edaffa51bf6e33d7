import { createPasswordChange } from '../../../../contract/passwordChange.js';
import { changePassword } from '../../Requests/agentRequests.js';
import { passwordChanged } from '../../Store/workSlice.js';

// After this, the person who holds the phone may not be the one who signed in.
const JUST_SIGNED_IN_MS = 15 * 60_000;

// `signInPassword` is there only in a session that this run of the app began.
// It is never stored.
export const createPasswordCommands = (context, { agent, signInPassword }) => {
  const { device, clock, client, writer } = context;
  const signedInAt = clock.now();
  let temporary = (agent.passwordIsTemporary && signInPassword) || null;

  return {
    temporaryPassword: () =>
      Math.abs(clock.now() - signedInAt) < JUST_SIGNED_IN_MS ? temporary : null,
    changePassword: createPasswordChange({
      newKey: device.newId,
      send: async (passwords, key) => {
        await changePassword(client, passwords, key);
        temporary = null;
        await writer.save(passwordChanged()).catch(device.reportError);
      },
    }),
  };
};
