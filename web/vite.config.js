import react from '@vitejs/plugin-react';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from 'vite';

const pagePaths = readdirSync(import.meta.dirname)
  .filter((fileName) => fileName.endsWith('.html'))
  .map((fileName) => path.join(import.meta.dirname, fileName));

// The server renders these pages, and finds their scripts and styles in the manifest.
const scriptPaths = ['status', 'display'].map((name) =>
  path.join(import.meta.dirname, 'src', name, 'main.js')
);

export default defineConfig({
  plugins: [react()],
  build: {
    // The public pages open on any friend's phone: iOS 15 and the browsers of the same year.
    target: ['ios15', 'safari15', 'chrome94', 'firefox93'],
    // The Content-Security-Policy refuses fonts that are inlined as data: URLs.
    assetsInlineLimit: 0,
    // The dispatcher pages are one chunk, so that an open console needs no file after a deployment.
    chunkSizeWarningLimit: 1000,
    manifest: true,
    rolldownOptions: { input: [...pagePaths, ...scriptPaths] },
  },
});
