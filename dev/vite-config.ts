import path from 'node:path';
import type { InlineConfig, ProxyOptions } from 'vite';
import { offlineCookie, previewBasePath } from './protocol';

// Libraries ship their react-native-web renderers as `.web.*` files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
];

/** Returns the configuration that compiles the preview's two pages. */
export function createViteConfig(
  mode: 'development' | 'production',
): InlineConfig {
  return {
    configFile: false,
    mode,
    root: __dirname,
    base: previewBasePath,
    appType: 'mpa',
    logLevel: 'warn',
    define: { __DEV__: mode === 'development', global: 'globalThis' },
    oxc: {
      jsx: {
        runtime: 'automatic',
        development: false,
        importSource: path.join(__dirname, 'browser/jsx'),
      },
    },
    resolve: { extensions, alias: { 'react-native': 'react-native-web' } },
    optimizeDeps: {
      // The dependency scan does not follow importSource, and a late discovery reloads the page.
      include: ['react/jsx-runtime'],
      rolldownOptions: { resolve: { extensions } },
    },
    build: {
      minify: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        // Libraries' 'use client' directives have no meaning in this bundle.
        checks: { moduleLevelDirective: false },
        input: ['index.html', 'app.html'].map(page =>
          path.join(__dirname, page),
        ),
      },
    },
  };
}

/** Proxies the API, the WebSocket and the hosted pages, which makes them same-origin. */
export function createProxy(serverUrl: string): Record<string, ProxyOptions> {
  return {
    [`^/(?!${previewBasePath.slice(1)}|$)`]: {
      target: serverUrl,
      ws: true,
      bypass(request) {
        const isOffline = request.headers.cookie?.includes(offlineCookie);
        if (isOffline && !request.url?.startsWith('/dev/')) {
          request.socket.destroy();
          return false;
        }
      },
      configure(proxy) {
        // The server forbids framing, and the preview's web view is an iframe.
        proxy.on('proxyRes', ({ headers }) => {
          delete headers['x-frame-options'];
          const policy = headers['content-security-policy'];
          if (typeof policy === 'string') {
            headers['content-security-policy'] = policy.replace(
              "frame-ancestors 'none'",
              "frame-ancestors 'self'",
            );
          }
        });
      },
    },
  };
}
