import { XMLValidator } from 'fast-xml-parser';
import { Language, Parser } from 'web-tree-sitter';
import type { Node } from 'web-tree-sitter';
import {
  ANDROID_SOURCE_DIRECTORY,
  findPaths,
  IOS_SOURCE_DIRECTORY,
  readText,
} from './projectFiles';

const XML_PATTERN = /\.(xml|plist|entitlements|xcprivacy|storyboard)$/;

function findErrorNode(node: Node): Node {
  const child = node.children.find(candidate => candidate?.hasError);
  return child ? findErrorNode(child) : node;
}

async function parseSources(
  language: string,
  filePaths: string[],
): Promise<string[]> {
  const parser = new Parser();
  parser.setLanguage(
    await Language.load(
      `node_modules/tree-sitter-wasms/out/tree-sitter-${language}.wasm`,
    ),
  );
  return filePaths.flatMap(filePath => {
    const { rootNode } = parser.parse(readText(filePath))!;
    if (!rootNode.hasError) {
      return [];
    }
    const lineNumber = findErrorNode(rootNode).startPosition.row + 1;
    return [`${filePath}:${lineNumber} has a syntax error`];
  });
}

function parseXml(filePath: string): string[] {
  const result = XMLValidator.validate(readText(filePath));
  return result === true
    ? []
    : [`${filePath}:${result.err.line} ${result.err.msg}`];
}

export async function checkSyntax(): Promise<string[]> {
  await Parser.init();
  return [
    ...(await parseSources(
      'swift',
      findPaths(IOS_SOURCE_DIRECTORY, /\.swift$/),
    )),
    ...(await parseSources(
      'kotlin',
      findPaths(ANDROID_SOURCE_DIRECTORY, /\.kt$/),
    )),
    ...[IOS_SOURCE_DIRECTORY, ANDROID_SOURCE_DIRECTORY]
      .flatMap(directory => findPaths(directory, XML_PATTERN))
      .flatMap(parseXml),
  ];
}
