import pLimit from 'p-limit';
import { decode, encode, NewerFormatError } from '../../Store/documents.js';

// The keychain's two items: 'session' and 'signOuts'. Calls run one at a time,
// so a late token write cannot land on the next agent's session.
export const createKeychain = device => {
  const runExclusive = pLimit(1);
  return {
    // A keychain that cannot be read counts as empty, which leads to Sign-in.
    read: name =>
      runExclusive(async () => decode(await device.secrets.read(name))).catch(
        error => {
          if (error instanceof NewerFormatError) {
            throw error;
          }
          device.reportError(error);
        },
      ),
    write: (name, data) =>
      runExclusive(() => device.secrets.write(name, encode(data))),
    remove: name => runExclusive(() => device.secrets.remove(name)),
  };
};
