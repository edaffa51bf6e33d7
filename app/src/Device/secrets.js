import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const serviceFor = name => `com.fleetfield.agent.${name}`;

export const secrets = {
  async read(name) {
    const item = await getGenericPassword({ service: serviceFor(name) });
    return item ? item.password : null;
  },
  async write(name, text) {
    const saved = await setGenericPassword(name, text, {
      service: serviceFor(name),
      // Readable while the phone is locked in a pocket, and never backed up.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!saved) {
      throw new Error('The keychain refused the item');
    }
  },
  async remove(name) {
    await resetGenericPassword({ service: serviceFor(name) });
  },
};
