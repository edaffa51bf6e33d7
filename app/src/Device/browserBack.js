// On a phone, the navigator and the sheets handle Back themselves.
export const useBrowserBack = () => {};
export const BrowserBack = () => null;
