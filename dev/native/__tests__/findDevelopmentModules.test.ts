/** @jest-environment node */
import { findDevelopmentModules } from '../findDevelopmentModules';

test.each([
  'dev/billing.fake.ts',
  'node_modules/react-native-web/dist/index.js',
])('finds %s', modulePath => {
  expect(findDevelopmentModules([`/app/${modulePath}`], '/app')).toEqual([
    modulePath,
  ]);
});

test('accepts a dev directory above the project or inside a library', () => {
  const modulePaths = [
    '/dev/app/src/App.tsx',
    '/dev/app/node_modules/library/dev/index.js',
  ];
  expect(findDevelopmentModules(modulePaths, '/dev/app')).toEqual([]);
});
