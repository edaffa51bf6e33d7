// None of these applies to the phone app.
export const needsHttps = false;
export const shouldInstallFirst = false;
export const removeLinkFromAddress = () => {};
export const blurCoveredScreen = () => {};
