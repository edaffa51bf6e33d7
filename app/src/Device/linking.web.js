// A page cannot tell which apps are installed.
export const canOpen = async url => url.startsWith('https:');

export const open = async url => {
  if (!url.startsWith('https:')) {
    window.location.assign(url);
    return;
  }
  // With `noopener` the result is always null, which hides a blocked pop-up.
  const tab = window.open(url, '_blank');
  if (tab === null) {
    throw new Error('The browser blocked the new tab');
  }
  tab.opener = null;
};

// Nor can it open the browser's settings.
export const openSettings = async () =>
  // eslint-disable-next-line no-alert
  window.alert(
    "Choose the icon beside this page's address, allow the permission there, and try again.",
  );

export const copyText = text => navigator.clipboard.writeText(text);

// A link to a page that is already open changes only its fragment.
export const onOpenUrl = listener => {
  const report = () => listener(window.location.href);
  report();
  window.addEventListener('hashchange', report);
  return () => window.removeEventListener('hashchange', report);
};
