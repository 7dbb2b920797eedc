import path from 'node:path';

const DEVELOPMENT_PATTERN = /^dev\/|(^|\/)node_modules\/react-native-web\//;

/** Returns the modules that no release may contain, relative to projectDirectory. */
export function findDevelopmentModules(
  modulePaths: string[],
  projectDirectory: string,
): string[] {
  return modulePaths
    .map(modulePath => path.resolve(projectDirectory, modulePath))
    .map(modulePath => path.relative(projectDirectory, modulePath))
    .map(modulePath => modulePath.replaceAll(path.sep, '/'))
    .filter(modulePath => DEVELOPMENT_PATTERN.test(modulePath));
}
