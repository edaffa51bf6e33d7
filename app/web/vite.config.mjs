import { defineConfig } from 'vite';

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  base: '/app/',
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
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
      checks: { moduleLevelDirective: false },
    },
  },
}));
