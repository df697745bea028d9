import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) => ({
  root: 'web',
  base: '/app/',
  plugins: [
    react(),
    // Without this a gesture's worklets never run: a swipe would vote, but its card would not move.
    babel({ include: /[\\/]src[\\/]components[\\/].*\.tsx?$/, plugins: ['react-native-worklets/plugin'] }),
  ],
  define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: { outDir: '../dist/web', emptyOutDir: true, chunkSizeWarningLimit: 2000 },
}));
