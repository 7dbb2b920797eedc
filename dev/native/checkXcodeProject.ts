import fs from 'node:fs';
import path from 'node:path';
import { project } from 'xcode';
import { fontNames } from '../../src/constants/theme';
import {
  findPaths,
  IOS_SOURCE_DIRECTORY,
  readText,
  reportMissing,
} from './projectFiles';

const PROJECT_PATH = 'ios/Kithmap.xcodeproj/project.pbxproj';

export function checkXcodeProject(): string[] {
  const xcodeProject = project(PROJECT_PATH).parseSync();
  const { objects } = xcodeProject.hash.project;
  const pathsById = new Map<string, string>();

  function resolvePaths(id: string, parentPath: string): void {
    const object = objects.PBXGroup[id] ?? objects.PBXFileReference[id];
    const relativePath = object.path?.replaceAll('"', '') ?? '';
    const objectPath = path.posix.join(parentPath, relativePath);
    pathsById.set(id, objectPath);
    object.children?.forEach(child => resolvePaths(child.value, objectPath));
  }

  function listPhasePaths(phaseType: string): string[] {
    return Object.values(objects[phaseType])
      .flatMap(phase => phase.files ?? [])
      .map(file => objects.PBXBuildFile[file.value].fileRef ?? file.value)
      .map(id => pathsById.get(id) ?? id);
  }

  resolvePaths(xcodeProject.getFirstProject().firstProject.mainGroup, 'ios');
  const sourcePaths = listPhasePaths('PBXSourcesBuildPhase');
  const resourcePaths = listPhasePaths('PBXResourcesBuildPhase');
  const fontFileNames = Object.values(fontNames).map(name => `${name}.ttf`);
  const infoPlist = readText(`${IOS_SOURCE_DIRECTORY}/Info.plist`);

  return [
    ...reportMissing(
      findPaths(IOS_SOURCE_DIRECTORY, /\.(swift|mm?)$/),
      sourcePaths,
      'The Sources phase',
    ),
    ...reportMissing(
      [
        ...findPaths(
          IOS_SOURCE_DIRECTORY,
          /\.(storyboard|xcassets|xcprivacy)$/,
        ),
        ...fontFileNames.map(fileName => `src/assets/fonts/${fileName}`),
      ],
      resourcePaths,
      'The Resources phase',
    ),
    ...reportMissing(
      fontFileNames,
      infoPlist.match(/[\w-]+\.ttf/g) ?? [],
      'Info.plist',
    ),
    ...[...sourcePaths, ...resourcePaths]
      .filter(filePath => !fs.existsSync(filePath))
      .map(filePath => `The target refers to the missing file ${filePath}`),
  ];
}
