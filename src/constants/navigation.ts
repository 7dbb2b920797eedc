export const routeNames = {
  LIBRARY: 'Library',
  CANVAS: 'Canvas',
  PAYWALL: 'Paywall',
  SETTINGS: 'Settings',
} as const;
