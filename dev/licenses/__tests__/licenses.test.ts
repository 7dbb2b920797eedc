/** @jest-environment node */
import path from 'node:path';
import packageJson from '../../../package.json';
import licenses from '../../../src/assets/licenses.json';
import { collectLicenses } from '../collectLicenses';

function getLicenseText(name) {
  return licenses.entries
    .find(entry => entry.name === name)
    .paragraphIndexes.map(index => licenses.paragraphs[index])
    .join('\n');
}

test('licenses.json is what `npm run licenses` writes', () => {
  expect(licenses).toEqual(
    collectLicenses(path.resolve(__dirname, '../../..')),
  );
});

test('every direct dependency is listed', () => {
  expect(licenses.entries.map(entry => entry.name)).toEqual(
    expect.arrayContaining(Object.keys(packageJson.dependencies)),
  );
});

test('Inter is listed with its Open Font License', () => {
  expect(getLicenseText('Inter')).toMatch(
    /The Inter Project Authors.*SIL OPEN FONT LICENSE/s,
  );
});

test('a package keeps its own copyright line beside the shared paragraphs', () => {
  expect(getLicenseText('moment')).toMatch(
    /^Copyright \(c\) OpenJS Foundation.*Permission is hereby granted/s,
  );
});
