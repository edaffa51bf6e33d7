import { version } from '../../package.json';

const ID_KEY = 'fleet-field-browser-id';

export const appVersion = version;

export const describe = async () => {
  const id = localStorage.getItem(ID_KEY) ?? crypto.randomUUID();
  localStorage.setItem(ID_KEY, id);
  return { id, model: 'Browser', platform: 'web', appVersion };
};
