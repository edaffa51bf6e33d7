import { systemClock } from '../../../contract/systemClock.js';
import { createQueryClient } from '../Store/createQueryClient.js';
import { createStore } from '../Store/createStore.js';
import { startBackgroundWork } from './Background/startBackgroundWork.js';
import { createConnection } from './createConnection.js';
import { createAccount } from './Session/createAccount.js';

// The whole app but its screens. Call `account.start()` to set it going.
export const createRuntime = ({ device, clock = systemClock }) => {
  const store = createStore();
  const queryClient = createQueryClient();
  const connection = createConnection({ device, clock, store });
  const account = createAccount({
    device,
    clock,
    store,
    queryClient,
    connection,
  });
  const backgroundWork = startBackgroundWork({ device, clock, store });
  return {
    device,
    store,
    queryClient,
    connection,
    account,
    stop: async () => {
      await account.stop();
      await backgroundWork.stop();
      connection.stop();
      queryClient.clear();
    },
  };
};
