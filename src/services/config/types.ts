export interface AppConfig {
  /** Base URL of the Readdress server, without a trailing slash. */
  apiUrl: string;
}
