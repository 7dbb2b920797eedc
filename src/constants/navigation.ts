export const routeNames = {
  LIBRARY: 'Library',
  CANVAS: 'Canvas',
  PAYWALL: 'Paywall',
  SETTINGS: 'Settings',
  ABOUT: 'About',
  TERMS: 'Terms',
  PRIVACY: 'Privacy',
  LICENSES: 'Licenses',
} as const;
