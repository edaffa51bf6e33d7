// Runs in the service worker, which is where a browser sends a notification's
// tap. Device/notifier.web.js receives the message.
const passOn = async data => {
  const tabs = await self.clients.matchAll({ type: 'window' });
  if (tabs.length === 0) {
    (await self.clients.openWindow('./'))?.postMessage(data);
    return;
  }
  tabs.forEach(tab => tab.postMessage(data));
  await tabs[0].focus();
};

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(passOn(event.notification.data));
});
