export interface SplashScreenService {
  /** Call once the first screen is ready. Later calls do nothing. */
  hideSplashScreen(): Promise<void>;
}
