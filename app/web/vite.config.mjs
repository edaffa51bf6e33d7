import { defineConfig } from 'vite';

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  base: '/app/',
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  // Reads a CommonJS library's default export as Metro does.
  legacy: { inconsistentCjsInterop: true },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: ['.web.js', '.mjs', '.js', '.json'],
    dedupe: ['react', 'react-dom', 'react-native-web'],
  },
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 2500,
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      // The library does not declare it, which would keep all of its controls.
      treeshake: {
        moduleSideEffects: [{ test: /@rneui/, sideEffects: false }],
      },
      // A file for each large library: the browser parses them side by side,
      // and an exception caught at start-up makes it parse only its own again.
      output: {
        codeSplitting: {
          minSize: 20_000,
          groups: [{ name: id => /node_modules\/@?([^/]+)/.exec(id)?.[1] }],
        },
      },
      checks: { moduleLevelDirective: false },
    },
  },
}));
