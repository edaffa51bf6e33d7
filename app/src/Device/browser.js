// Neither applies to the phone app.
export const needsHttps = false;
export const shouldInstallFirst = false;
