import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

interface PackageManifest {
  name: string;
  license?: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

interface License {
  name: string;
  license: string;
  text: string;
}

/** Most licences differ only in their copyright line, so entries share paragraphs. */
export interface LicenseData {
  entries: { name: string; license: string; paragraphIndexes: number[] }[];
  paragraphs: string[];
}

const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

/** Dependencies of runtime packages that run only on the build machine. */
const BUILD_TOOL_PATTERN =
  /^(@babel\/(?!runtime)|@types\/|babel-|metro-(?!runtime)|@react-native\/(codegen|community-cli-plugin|gradle-plugin)|hermes-compiler|commander|yargs|tinyglobby)/;
/** Their dependencies all belong to their command-line tools. */
const LEAF_PACKAGES = ['react-native-bootsplash'];

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Follows Node's lookup. require.resolve cannot, since many packages do not export package.json. */
function findPackageDirectory(name: string, directory: string): string {
  const candidate = path.join(directory, 'node_modules', name);
  if (existsSync(candidate)) {
    return candidate;
  }
  if (directory === path.dirname(directory)) {
    throw new Error(`Package "${name}" is not installed`);
  }
  return findPackageDirectory(name, path.dirname(directory));
}

function listRuntimeDirectories(projectDirectory: string): string[] {
  // A Set's iterator also visits the values that are added during the loop.
  const directories = new Set([projectDirectory]);
  for (const directory of directories) {
    const { name, dependencies = {} } = readManifest(directory);
    if (!LEAF_PACKAGES.includes(name)) {
      Object.keys(dependencies)
        .filter(dependency => !BUILD_TOOL_PATTERN.test(dependency))
        .forEach(dependency =>
          directories.add(findPackageDirectory(dependency, directory)),
        );
    }
  }
  return [...directories].slice(1);
}

function readPackageLicense(directory: string): License {
  const { name, license = 'See the text', author } = readManifest(directory);
  const texts = readdirSync(directory, { withFileTypes: true })
    .filter(file => file.isFile() && LICENSE_FILE_PATTERN.test(file.name))
    .map(file => readFileSync(path.join(directory, file.name), 'utf8'));
  const authorName = typeof author === 'object' ? author.name : author;
  const declaration = `Published under the ${license} licence${
    authorName ? ` by ${authorName}` : ''
  }.`;
  return { name, license, text: texts.join('\n\n') || declaration };
}

function splitParagraphs(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/** Collects the licences of the bundled font and of every runtime dependency, direct or not. */
export function collectLicenses(projectDirectory: string): LicenseData {
  const fontLicense = {
    name: 'Inter',
    license: 'OFL-1.1',
    text: readFileSync(
      path.join(projectDirectory, 'src/assets/fonts/OFL.txt'),
      'utf8',
    ),
  };
  const packageLicenses = listRuntimeDirectories(projectDirectory)
    .map(readPackageLicense)
    .filter(
      ({ name }, index, all) =>
        all.findIndex(other => other.name === name) === index,
    )
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
  const licenses = [fontLicense, ...packageLicenses];
  const paragraphs = [
    ...new Set(licenses.flatMap(({ text }) => splitParagraphs(text))),
  ];
  return {
    entries: licenses.map(({ name, license, text }) => ({
      name,
      license,
      paragraphIndexes: splitParagraphs(text).map(paragraph =>
        paragraphs.indexOf(paragraph),
      ),
    })),
    paragraphs,
  };
}
