import { spawnSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import { build } from 'esbuild';

const BINARY_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};
const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

/** Resolves packages as Metro does for a phone. An imported .ttf file is a Uint8Array. */
async function bundleEntry(entryPath: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    inject: [path.join(__dirname, 'phoneGlobals.ts')],
    bundle: true,
    write: false,
    format: 'iife',
    platform: 'neutral',
    target: 'es2020',
    mainFields: ['react-native', 'browser', 'main'],
    conditions: ['react-native'],
    loader: { '.ttf': 'binary' },
  });
  return outputFiles[0].text;
}

async function transpileBundle(code: string): Promise<string> {
  const result = await transformAsync(code, {
    filename: 'bundle.js',
    configFile: false,
    compact: false,
    sourceType: 'script',
    presets: [
      [
        'module:@react-native/babel-preset',
        {
          dev: false,
          enableBabelRuntime: false,
          disableImportExportTransform: true,
          // This VM is older than the app's, and has no classes.
          unstable_transformProfile: 'default',
        },
      ],
    ],
  });
  return result!.code!;
}

/**
 * Runs a TypeScript module on the Hermes VM and returns what it passes to
 * print(). Rejects if it throws. The VM ignores an unhandled rejection, so an
 * asynchronous module must start through runMain.
 */
export async function runOnHermes(entryPath: string): Promise<string> {
  const code = await transpileBundle(await bundleEntry(entryPath));
  const directory = await mkdtemp(path.join(tmpdir(), 'kithmap-hermes-'));
  try {
    const bundlePath = path.join(directory, 'bundle.js');
    await writeFile(bundlePath, code);
    const { error, status, stdout, stderr } = spawnSync(
      require.resolve(`hermes-engine-cli/${BINARY_PATHS[process.platform]}`),
      ['-O', '-w', bundlePath],
      { encoding: 'utf8', maxBuffer: MAX_OUTPUT_BYTES },
    );
    // An error in a timer callback is printed, and leaves the status at 0.
    if (error || status !== 0 || stderr !== '') {
      throw new Error(`Hermes failed on ${entryPath}: ${error ?? stderr}`);
    }
    return stdout;
  } finally {
    await rm(directory, { recursive: true });
  }
}
