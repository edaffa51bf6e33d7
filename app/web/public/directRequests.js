// Runs in the service worker. Calls to the server go past it, or one that came
// just as the agent tapped Update would keep Chromium's old worker running.
self.addEventListener('install', event => {
  event.addRoutes?.([
    { condition: { urlPattern: '/app*' }, source: 'fetch-event' },
    { condition: { urlPattern: '/*' }, source: 'network' },
  ]);
});
