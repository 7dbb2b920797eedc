/** @jest-environment node */
// The preview and Jest run worklets on one runtime, where any capture works.
// These tests read the captures from the Babel plugin's output instead.
import fs from 'node:fs';
import path from 'node:path';
import { parseSync, transformSync, traverse } from '@babel/core';
import babelConfig from '../../../babel.config';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../../src');
const EXAMPLE_PATH = path.join(SOURCE_DIRECTORY, 'diagram/example.ts');
/** The plugin also converts the unmarked callbacks of these two libraries. */
const WORKLET_SOURCE = /'worklet'|react-native-(reanimated|gesture-handler)/;

function readSource(filePath) {
  return fs.readFileSync(filePath, 'utf8');
}

/** Returns the Program path of the compiled module, with its imports intact. */
function compileModule(filename, source) {
  const { code } = transformSync(source, {
    filename,
    configFile: false,
    presets: babelConfig.presets.map(preset => [
      preset,
      { disableImportExportTransform: true },
    ]),
    plugins: babelConfig.plugins,
  });
  let program;
  traverse(parseSync(code, { configFile: false }), {
    Program: programPath => {
      program = programPath;
    },
  });
  return program;
}

/** The plugin replaces each worklet with `function nameFactory([captures]) {...}([captures])`. */
function listCaptures(program) {
  const captures = [];
  program.traverse({
    CallExpression: call => {
      const factory = call.get('callee');
      if (
        factory.isFunctionExpression() &&
        /Factory$/.test(factory.node.id?.name)
      ) {
        for (const { name } of call.node.arguments[0].elements) {
          captures.push({
            name,
            call,
            binding: call.scope.getBinding(name),
            references: factory.scope.getBinding(name).referencePaths,
          });
        }
      }
    },
  });
  return captures;
}

function isUninitialized({ call, binding }) {
  return (
    binding.path.isVariableDeclarator() &&
    binding.path.getFunctionParent() === call.getFunctionParent() &&
    binding.path.node.end > call.node.start
  );
}

/** Follows relative imports. Parameters and packages' exports are assumed to be worklets. */
function isPlainFunction(binding, filePath) {
  const declaration = binding.path;
  if (declaration.isImportSpecifier()) {
    const specifier = declaration.parent.source.value;
    if (!specifier.startsWith('.')) {
      return false;
    }
    const importedPath = require.resolve(
      path.resolve(filePath, '..', specifier),
    );
    const { scope } = compileModule(importedPath, readSource(importedPath));
    return isPlainFunction(
      scope.getBinding(declaration.node.imported.name),
      importedPath,
    );
  }
  return declaration.isVariableDeclarator()
    ? declaration.get('init').isFunction()
    : declaration.isFunctionDeclaration();
}

/** Any argument but that of scheduleOnRN counts as called, as in `points.map(convertPoint)`. */
function isCalled({ references }) {
  return references.some(
    ({ parentPath }) =>
      parentPath.isCallExpression() &&
      parentPath.node.callee.name !== 'scheduleOnRN',
  );
}

function findCaptureErrors(filePath, source) {
  return listCaptures(compileModule(filePath, source)).flatMap(capture => {
    if (isUninitialized(capture)) {
      return [`${capture.name} is captured before it is initialized`];
    }
    return isCalled(capture) && isPlainFunction(capture.binding, filePath)
      ? [`${capture.name} is called but is not a worklet`]
      : [];
  });
}

describe('findCaptureErrors', () => {
  test('reports a call to a plain function', () => {
    const source = `
      function getOffset() { return 1; }
      export function getPosition() { 'worklet'; return getOffset(); }`;
    expect(findCaptureErrors(EXAMPLE_PATH, source)).toEqual([
      'getOffset is called but is not a worklet',
    ]);
  });

  test('reports an imported plain function that is passed as a callback', () => {
    const source = `
      import { getBoundsCenter } from './geometry';
      export function listCenters(list) { 'worklet'; return list.map(getBoundsCenter); }`;
    expect(findCaptureErrors(EXAMPLE_PATH, source)).toEqual([
      'getBoundsCenter is called but is not a worklet',
    ]);
  });

  test('reports a worklet that is declared after its caller', () => {
    const source = `
      export function getPosition() { 'worklet'; return getOffset(); }
      function getOffset() { 'worklet'; return 1; }`;
    expect(findCaptureErrors(EXAMPLE_PATH, source)).toEqual([
      'getOffset is captured before it is initialized',
    ]);
  });

  test('accepts a plain function that is passed to scheduleOnRN', () => {
    const source = `
      import { scheduleOnRN } from 'react-native-worklets';
      function reportEnd() {}
      export function handleEnd() { 'worklet'; scheduleOnRN(reportEnd); }`;
    expect(findCaptureErrors(EXAMPLE_PATH, source)).toEqual([]);
  });
});

const workletFiles = fs
  .readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter(file => /\.tsx?$/.test(file) && !file.includes('__tests__'))
  .filter(file =>
    WORKLET_SOURCE.test(readSource(path.join(SOURCE_DIRECTORY, file))),
  );

test.each(workletFiles)(
  '%s captures only what the UI runtime can use',
  file => {
    const filePath = path.join(SOURCE_DIRECTORY, file);
    expect(findCaptureErrors(filePath, readSource(filePath))).toEqual([]);
  },
);
