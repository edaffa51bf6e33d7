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

// A browser would style the whole of a covered screen, only to find that its
// button can no longer hold the focus.
export const blurCoveredScreen = () =>
  document.querySelector('[aria-hidden=true] :focus')?.blur();
