export interface DeviceLocale {
  /** ISO 639 code of the preferred language, such as `es`. */
  languageCode: string;
  /** ISO 3166-1 alpha-2 code of the device's region, such as `MX`. */
  regionCode: string;
}

export interface LocaleService {
  getDeviceLocale(): DeviceLocale;
  /** Returns an IANA name, such as `Europe/Madrid`. */
  getTimeZone(): string;
}
