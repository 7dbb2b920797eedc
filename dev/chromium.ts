import which from 'which';

/** Playwright launch options for the Chromium on PATH, or the one that CHROMIUM_PATH names. */
export function getLaunchOptions(): { executablePath: string; args: string[] } {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: [
      '--disable-quic',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--enable-unsafe-swiftshader',
    ],
  };
}
