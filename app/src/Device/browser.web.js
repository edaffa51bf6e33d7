// Over plain HTTP a browser withholds locks, the camera and the service worker.
export const needsHttps = !window.isSecureContext;

// Only an iPhone or iPad has this flag. There, the home-screen app has its own
// storage, and Safari wipes a tab's after a week unused.
export const shouldInstallFirst =
  navigator.standalone === false && navigator.maxTouchPoints > 0;

// Otherwise each reload opens the sign-in link again.
export const removeLinkFromAddress = () =>
  window.history.replaceState(
    window.history.state,
    '',
    window.location.pathname,
  );
