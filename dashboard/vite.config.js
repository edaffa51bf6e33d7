import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/dashboard/',
  plugins: [react()],
  // The content security policy allows no fonts from data: URLs.
  build: { assetsInlineLimit: 0 },
});
