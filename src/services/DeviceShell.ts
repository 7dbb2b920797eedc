export interface DeviceShell {
  /** Returns an ISO 3166-1 alpha-2 code, or null if the device has no region. */
  getRegionCode(): Promise<string | null>;
  hideSplashScreen(): Promise<void>;
}
