// Names that the preview's pages, its proxy and the end-to-end tests share.

/** Every path outside this one is proxied to the server. */
export const previewBasePath = '/preview/';
export const appPagePath = `${previewBasePath}app.html`;

export const deviceStorageKey = 'device';

/** While the browser sends this cookie, the proxy drops its connections. */
export const offlineCookie = 'preview-offline=1';

/** Holds the JSON of a session that the app's page signs in with at its next start. */
export const pendingLoginStorageKey = 'pending-login';
