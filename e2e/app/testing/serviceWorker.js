// Resolves once the whole build is cached.
export const untilInstalled = page =>
  page.evaluate(async () => {
    await navigator.serviceWorker.ready;
  });

export const notificationTitles = page =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    return (await registration.getNotifications()).map(({ title }) => title);
  });

// A test cannot reach the system's tray, so it sends the worker the tray's event.
export const tapNotification = (context, words = '') =>
  context.serviceWorkers()[0].evaluate(async wanted => {
    const notification = (await self.registration.getNotifications()).find(
      ({ title, body }) => `${title} ${body}`.includes(wanted),
    );
    self.dispatchEvent(
      new self.NotificationEvent('notificationclick', { notification }),
    );
  }, words);

// `state` is 'hidden' or 'visible'.
export const setVisibility = (page, state) =>
  page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
