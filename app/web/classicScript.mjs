// Builds the app as one classic script. Chromium keeps the compiled code of such
// a script when a service worker caches it, but compiles a module at every start.
export const classicScript = () => ({
  name: 'classic-script',
  apply: 'build',
  config: () => ({
    build: {
      cssCodeSplit: false,
      modulePreload: false,
      rolldownOptions: { output: { format: 'iife', strict: true } },
    },
  }),
  transformIndexHtml: html =>
    html.replace('<script type="module" crossorigin', '<script defer'),
});
