import fs from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { dependencies } from '../../package.json';
import {
  ANDROID_SOURCE_DIRECTORY,
  findPaths,
  readText,
  reportMissing,
  runScript,
} from './projectFiles';

interface LinkedLibrary {
  name: string;
  platforms: { ios: object | null; android: { sourceDir: string } | null };
}

interface Permission {
  'android:name': string;
  'tools:node'?: string;
}

/** Play Billing's manifest is in a Maven artifact, which this check cannot read. */
const PLAY_BILLING_PERMISSIONS_TO_REMOVE = ['android.permission.INTERNET'];

function listLinkedLibraries(): LinkedLibrary[] {
  const config = JSON.parse(runScript('react-native/cli.js', ['config']));
  return Object.values(config.dependencies);
}

function readPermissions(manifestPath: string): Permission[] {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: tagName => tagName === 'uses-permission',
  });
  return parser.parse(readText(manifestPath)).manifest['uses-permission'] ?? [];
}

export function checkAutolinking(): string[] {
  const nativePackageNames = Object.keys(dependencies).filter(name =>
    fs.existsSync(`node_modules/${name}/android`),
  );
  const libraries = listLinkedLibraries();
  return (['ios', 'android'] as const).flatMap(platform =>
    reportMissing(
      nativePackageNames,
      libraries
        .filter(({ platforms }) => platforms[platform])
        .map(({ name }) => name),
      `Autolinking for ${platform}`,
    ),
  );
}

/** Fails if the app or a linked library requests a permission that a release keeps. */
export function checkReleasePermissions(): string[] {
  const libraryManifestPaths = listLinkedLibraries()
    .flatMap(({ platforms }) => platforms.android?.sourceDir ?? [])
    .flatMap(directory =>
      findPaths(directory, /\/src\/main\/AndroidManifest\w*\.xml$/),
    );
  const permissions = [
    `${ANDROID_SOURCE_DIRECTORY}/main/AndroidManifest.xml`,
    `${ANDROID_SOURCE_DIRECTORY}/release/AndroidManifest.xml`,
    ...libraryManifestPaths,
  ].flatMap(readPermissions);
  return reportMissing(
    [
      ...permissions.map(permission => permission['android:name']),
      ...PLAY_BILLING_PERMISSIONS_TO_REMOVE,
    ],
    permissions
      .filter(permission => permission['tools:node'] === 'remove')
      .map(permission => permission['android:name']),
    "The release manifest's list of removed permissions",
  );
}
