import {
  detectionUrl,
  NAVIGATION_APPS,
  navigationLinks,
} from '../../../../contract/navigationLinks.js';

export const appIdsInOrder = lastChoice =>
  Object.keys(NAVIGATION_APPS).sort(
    (a, b) => Number(b === lastChoice) - Number(a === lastChoice),
  );

// Only ever for a label: the system's answer can be wrong, so opening still tries.
export const isKnownMissing = async ({ links, platform }, appId) => {
  const url = detectionUrl(appId, platform);
  return url !== null && !(await links.canOpen(url).catch(() => true));
};

// Tries the app, then its web version. Resolves to whether either opened.
export const openDirections = async ({ links, platform }, route) => {
  for (const url of navigationLinks({ ...route, platform })) {
    const opened = await links.open(url).then(
      () => true,
      () => false,
    );
    if (opened) {
      return true;
    }
  }
  return false;
};
