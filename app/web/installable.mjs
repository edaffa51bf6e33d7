import { VitePWA } from 'vite-plugin-pwa';
import { lightPalette } from '../src/Theme/palettes.js';

const icon = (shape, pixels, purpose) => ({
  src: `icons/${shape}-${pixels}.png`,
  sizes: `${pixels}x${pixels}`,
  type: 'image/png',
  purpose,
});

// Adds the manifest for the home screen, and a service worker that caches the
// whole build. It answers no call to the server's API.
export const installable = () =>
  VitePWA({
    // With no slash, so that /app also starts without signal.
    scope: '/app',
    // The content security policy forbids an inline script.
    injectRegister: 'script-defer',
    manifest: {
      id: '/app/',
      name: 'Fleet Field',
      short_name: 'Fleet Field',
      description: 'Your tasks, the way there, and proof that they are done',
      scope: '/app/',
      orientation: 'portrait',
      theme_color: lightPalette.header,
      background_color: lightPalette.header,
      icons: [
        icon('rounded', 192, 'any'),
        icon('rounded', 512, 'any'),
        icon('square', 512, 'maskable'),
      ],
    },
    workbox: {
      globPatterns: ['index.html', 'registerSW.js', 'assets/*'],
      maximumFileSizeToCacheInBytes: 4_000_000,
      navigateFallbackAllowlist: [/^\/app([/?]|$)/],
      clientsClaim: true,
      inlineWorkboxRuntime: true,
      importScripts: ['directRequests.js', 'notificationTaps.js'],
    },
  });
