import settings from '../../build-settings.json';

export const serverUrl = settings.serverUrl.trim().replace(/\/+$/, '');
