// Names that the preview's pages, its proxy and the end-to-end tests share.

/** Every path outside this one is proxied to the server. */
export const previewBasePath = '/preview/';
export const appPagePath = `${previewBasePath}app.html`;

export const deviceStorageKey = 'device';

/** The proxy applies each fault while the browser sends its cookie. */
export const networkFaultCookies = {
  /** Drops every connection. */
  offline: 'preview-offline=1',
  /** Delays every call by `slowNetworkDelayMs`. */
  slowNetwork: 'preview-slow-network=1',
  /** Passes a write on to the server, and drops its response. */
  droppedResponses: 'preview-dropped-responses=1',
};

export const slowNetworkDelayMs = 3000;

/** Holds the JSON of a session that the app's page signs in with at its next start. */
export const pendingLoginStorageKey = 'pending-login';
