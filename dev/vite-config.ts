import type { IncomingMessage } from 'node:http';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { InlineConfig, ProxyOptions } from 'vite';
import {
  networkFaultCookies,
  previewBasePath,
  slowNetworkDelayMs,
} from './protocol';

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

/** The preview's own calls, under /dev/, are exempt from every fault. */
function hasNetworkFault(
  request: IncomingMessage,
  fault: keyof typeof networkFaultCookies,
) {
  return (
    request.headers.cookie?.includes(networkFaultCookies[fault]) &&
    !request.url?.startsWith('/dev/')
  );
}

/** Proxies the API, the WebSocket and the hosted pages, which makes them same-origin. */
export function createProxy(serverUrl: string): Record<string, ProxyOptions> {
  return {
    [`^/(?!${previewBasePath.slice(1)}|$)`]: {
      target: serverUrl,
      ws: true,
      async bypass(request) {
        if (hasNetworkFault(request, 'offline')) {
          request.socket.destroy();
          return false;
        }
        if (hasNetworkFault(request, 'slowNetwork')) {
          await sleep(slowNetworkDelayMs);
        }
      },
      configure(proxy) {
        proxy.on('proxyRes', (_serverResponse, request, response) => {
          if (
            request.method !== 'GET' &&
            hasNetworkFault(request, 'droppedResponses')
          ) {
            // Chromium silently repeats a call whose connection closes before any header.
            response.writeHead(200).flushHeaders();
            request.socket.end();
          }
        });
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
