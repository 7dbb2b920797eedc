import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { collectLicenses } from './collectLicenses';

const projectDirectory = path.resolve(__dirname, '../..');

writeFileSync(
  path.join(projectDirectory, 'src/assets/licenses.json'),
  JSON.stringify(collectLicenses(projectDirectory)),
);
