import fs from 'node:fs';
import path from 'node:path';
import { codegenConfig } from '../../package.json';
import {
  ANDROID_SOURCE_DIRECTORY,
  findPaths,
  IOS_SOURCE_DIRECTORY,
  readText,
  reportMissing,
  runScript,
} from './projectFiles';
import {
  listJavaSignatures,
  listKotlinSignatures,
  listObjectiveCSignatures,
  listSwiftCalls,
  listSwiftSelectors,
} from './signatures';

const OUTPUT_DIRECTORY = 'build/codegen';

function readFile(directory: string, fileName: string): string {
  const [filePath] = findPaths(directory, new RegExp(`/${fileName}$`));
  if (!filePath) {
    throw new Error(`${directory} has no file named ${fileName}.`);
  }
  return readText(filePath);
}

function checkAndroidModule(name: string): string[] {
  const fileName = `${name}Module.kt`;
  const packageSource = readFile(ANDROID_SOURCE_DIRECTORY, 'KithmapPackage.kt');
  return [
    ...reportMissing(
      listJavaSignatures(
        readFile(`${OUTPUT_DIRECTORY}/android`, `Native${name}Spec.java`),
      ),
      listKotlinSignatures(readFile(ANDROID_SOURCE_DIRECTORY, fileName)),
      fileName,
    ),
    ...reportMissing(
      [`Native${name}Spec.NAME to ::${name}Module`],
      packageSource.match(/\w+\.NAME to ::\w+/g) ?? [],
      'KithmapPackage.kt',
    ),
  ];
}

function checkIosModule(name: string): string[] {
  const className = `Kithmap${name}`;
  const source = readFile(IOS_SOURCE_DIRECTORY, `${className}.mm`);
  const protocol = readFile(
    `${OUTPUT_DIRECTORY}/ios`,
    `${codegenConfig.name}.h`,
  )
    .split(`@protocol Native${name}Spec `)[1]
    .split('@end')[0];
  const swiftSelectors = findPaths(IOS_SOURCE_DIRECTORY, /\.swift$/)
    .map(readText)
    .flatMap(listSwiftSelectors);
  return [
    ...reportMissing(
      listObjectiveCSignatures(protocol),
      listObjectiveCSignatures(source),
      `${className}.mm`,
    ),
    ...reportMissing(listSwiftCalls(source), swiftSelectors, 'The Swift code'),
    ...reportMissing(
      [className],
      Object.values(codegenConfig.ios.modulesProvider),
      'codegenConfig.ios.modulesProvider',
    ),
  ];
}

/** Runs codegen, then compares each generated interface with its implementations. */
export function checkModules(): string[] {
  fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  for (const platform of ['ios', 'android']) {
    runScript('react-native/scripts/generate-codegen-artifacts.js', [
      '--path=.',
      `--targetPlatform=${platform}`,
      `--outputPath=${path.join(OUTPUT_DIRECTORY, platform)}`,
    ]);
  }
  return findPaths(codegenConfig.jsSrcsDir, /\/Native\w+\.ts$/)
    .map(specPath => path.basename(specPath, '.ts').replace('Native', ''))
    .flatMap(name => [...checkAndroidModule(name), ...checkIosModule(name)]);
}
