export interface AppConfig {
  /** Origin of the Readdress server, without a trailing slash. */
  apiUrl: string;
}
