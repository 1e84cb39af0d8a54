import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { pageNames } from '../../domain/src/features/stores/rules';
import settings from '../app.json' with { type: 'json' };
import { icons } from './icon.mjs';
import { precompress } from './precompress.mjs';
import { plainScripts, pushWorkerFile } from './plain-scripts.mjs';

// A web twin wins over the phone's file.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

// A browser parses these side by side, and keeps them across releases that change only our code.
const firstLoad = [
  { name: 'react', test: /node_modules[\\/](react|react-dom|scheduler)[\\/]/ },
  { name: 'react-native', test: /node_modules[\\/]@?react-na/ },
  { name: 'libraries', test: /node_modules/ },
  { name: 'app', test: /[\\/]src[\\/]/ },
].map((group) => ({ ...group, tags: ['$initial' as const] }));

const servedByServer = ['api', 'local', 'unsubscribe', 'healthz', '\\.well-known', ...pageNames];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: {
    alias: {
      'react-native': 'react-native-web',
      // The same icons as plain SVG elements, which spares every page react-native-svg.
      'lucide-react-native/icons': 'lucide-react/dist/esm/icons',
    },
    extensions,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    outDir: '../../dist/web',
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 1200,
    // Libraries mark files "use client", which means nothing without server rendering.
    rolldownOptions: {
      moduleTypes,
      checks: { moduleLevelDirective: false },
      output: { codeSplitting: { groups: firstLoad } },
    },
  },
  server: {
    proxy: {
      // The server accepts its cookie only from its own origin.
      '^/(api|local)/': { target: settings.serverUrl, ws: true, headers: { origin: settings.serverUrl } },
    },
  },
  plugins: [
    {
      name: 'title',
      transformIndexHtml: (html) =>
        html.replace(
          '{{name}}',
          settings.displayName.replace(/[&<]/g, (sign) => `&#${sign.charCodeAt(0)};`),
        ),
    },
    icons(),
    plainScripts(),
    precompress(),
    VitePWA({
      injectRegister: 'script-defer',
      manifest: {
        name: settings.displayName,
        short_name: settings.displayName,
        background_color: '#F6F5F1',
        theme_color: '#F6F5F1',
        icons: [
          { src: '/icon-192.png', sizes: '192x192', type: 'image/png' },
          { src: '/icon-512.png', sizes: '512x512', type: 'image/png' },
          { src: '/icon-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
        ],
      },
      // Only the app's own files are cached here. A new version waits until a page
      // asks for it: see platform/version.web.ts.
      workbox: {
        globPatterns: ['**/*.{js,css,html,svg,png}'],
        navigateFallback: '/index.html',
        navigateFallbackDenylist: [new RegExp(`^/(${servedByServer.join('|')})([/?]|$)`)],
        importScripts: [pushWorkerFile],
        clientsClaim: true,
        inlineWorkboxRuntime: true,
      },
    }),
  ],
}));
