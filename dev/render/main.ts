import { mkdir, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { arrangeMap } from '../../src/diagram/layout/autoLayout';
import type { Graphics } from '../../src/diagram/skia/graphics';
import type { Ecomap } from '../../src/domain/ecomap';
import { hasEcomapExtension } from '../../src/domain/fileName';
import {
  MAP_FILE_ERROR_TITLE,
  MapFileError,
} from '../../src/domain/MapFileError';
import { encodeFile } from '../../src/export/encodeFile';
import { getRegionPaper } from '../../src/export/page/paper';
import { prepareFile } from '../../src/export/prepareExport';
import { assertArchiveSize, readArchive } from '../../src/storage/archive';
import { createFakeArchiver } from '../archiver.fake';
import { createNodeGraphics } from '../createNodeGraphics';
import { FakeFileSystem } from '../fileSystem.fake';
import { parseArguments, USAGE, type RenderArguments } from './parseArguments';

const EXIT_CODE_REFUSED = 1;
const EXIT_CODE_USAGE = 2;

/** npm runs scripts in the project root, and puts the caller's directory in INIT_CWD. */
function resolvePath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}

function getRegionCode(): string | null {
  const { locale } = Intl.DateTimeFormat().resolvedOptions();
  return new Intl.Locale(locale).region ?? null;
}

function describeError(error: unknown): string {
  const { message } = error as Error;
  return error instanceof MapFileError
    ? `${MAP_FILE_ERROR_TITLE}. ${message}`
    : message;
}

async function readMap(inputPath: string): Promise<Ecomap> {
  if (!hasEcomapExtension(inputPath)) {
    throw new MapFileError('Its name does not end in .ecomap.');
  }
  assertArchiveSize((await stat(inputPath)).size);
  const fileSystem = new FakeFileSystem();
  const archivePath = `${fileSystem.cacheDirectory}/input.ecomap`;
  fileSystem.writeBytes(archivePath, await readFile(inputPath));
  const archiver = createFakeArchiver(fileSystem);
  return readArchive(archivePath, { fileSystem, archiver });
}

async function renderFile(
  inputPath: string,
  options: RenderArguments,
  graphics: Graphics,
): Promise<void> {
  const storedMap = await readMap(inputPath);
  const map = options.autoLayout ? arrangeMap(storedMap, graphics) : storedMap;
  const paper = getRegionPaper(getRegionCode());
  const file = prepareFile({ map }, { ...options, paper }, graphics);
  const { content, encoding } = await encodeFile(file, graphics);

  const outputDirectory = resolvePath(options.outputDirectory);
  const fileName = `${path.parse(inputPath).name}.${options.format}`;
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, fileName), content, encoding);
}

async function renderFiles(options: RenderArguments): Promise<void> {
  const graphics = await createNodeGraphics();
  for (const inputPath of options.inputPaths) {
    try {
      await renderFile(resolvePath(inputPath), options, graphics);
    } catch (error) {
      console.error(`${inputPath}: ${describeError(error)}`);
      process.exitCode = EXIT_CODE_REFUSED;
    }
  }
}

try {
  renderFiles(parseArguments(process.argv.slice(2)));
} catch (error) {
  console.error(`${describeError(error)}\n${USAGE}`);
  process.exitCode = EXIT_CODE_USAGE;
}
