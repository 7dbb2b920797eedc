// Builds each platform's release bundle and compiles it with hermesc, as Xcode
// and Gradle do.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { findDevelopmentModules } from './findDevelopmentModules';
import { readText, runScript } from './projectFiles';

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMESC_DIRECTORY = 'node_modules/hermes-compiler/hermesc';
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = path.join(
  HERMESC_DIRECTORY,
  HERMESC_PATHS[process.platform] ?? 'linux64-bin/hermesc',
);

function formatSize(filePath: string): string {
  return `${(fs.statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

function checkBundle(platform: 'ios' | 'android'): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runScript('react-native/cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ]);
  execFileSync(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    // Keeps debug information out of the bytecode.
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const modulePaths: string[] = JSON.parse(readText(sourceMapPath)).sources;
  console.log(
    `${platform}: ${modulePaths.length} modules, ` +
      `${formatSize(bundlePath)} of JavaScript, ` +
      `${formatSize(bytecodePath)} of bytecode`,
  );
  for (const modulePath of findDevelopmentModules(modulePaths, process.cwd())) {
    console.log(`FAIL The ${platform} bundle contains ${modulePath}`);
    process.exitCode = 1;
  }
}

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkBundle('ios');
checkBundle('android');
