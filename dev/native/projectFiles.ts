import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

export const IOS_SOURCE_DIRECTORY = 'ios/Kithmap';
export const ANDROID_SOURCE_DIRECTORY = 'android/app/src';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Returns the paths below directory that match pattern, with forward slashes. */
export function findPaths(directory: string, pattern: RegExp): string[] {
  return fs
    .readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map(relativePath => path.join(directory, relativePath))
    .map(filePath => filePath.replaceAll(path.sep, '/'))
    .filter(filePath => pattern.test(filePath))
    .sort();
}

export function readText(filePath: string): string {
  return fs.readFileSync(filePath, 'utf8');
}

/** Runs a script of an installed package and returns its standard output. */
export function runScript(scriptPath: string, args: string[]): string {
  return execFileSync(
    process.execPath,
    [path.join('node_modules', scriptPath), ...args],
    { encoding: 'utf8', stdio: 'pipe', maxBuffer: MAX_OUTPUT_BYTES },
  );
}

/** Returns a problem for each expected item that actualItems lacks. */
export function reportMissing(
  expectedItems: string[],
  actualItems: string[],
  location: string,
): string[] {
  return expectedItems
    .filter(item => !actualItems.includes(item))
    .map(item => `${location} lacks ${item}`);
}
