import { createConnectMiddleware, loadConfig } from 'metro';
import { createReadStream } from 'node:fs';
import {
  createServer,
  get,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { FONT_WEIGHTS, fontNames } from '../../src/constants/theme';
import { FONT_PATHS, getInterPath } from '../fonts/fontPaths';

export interface PreviewServer {
  origin: string;
  /** Metro's message, if the first build failed. */
  buildError?: string;
  close(): Promise<void>;
}

// Metro serves every file below the project root, so it must not listen on the network.
const HOST = '127.0.0.1';
const PROJECT_ROOT = path.join(__dirname, '../..');
const CANVASKIT_PATH = 'node_modules/canvaskit-wasm/bin/full/canvaskit';
const STATIC_FILE_TYPES = new Map([
  [`/${CANVASKIT_PATH}.js`, 'text/javascript'],
  [`/${CANVASKIT_PATH}.wasm`, 'application/wasm'],
  ...FONT_PATHS.map(
    fontPath => [`/${fontPath}`, 'application/octet-stream'] as const,
  ),
]);

function createPage(bundlePath: string): string {
  const fontFaces = FONT_WEIGHTS.map(
    weight =>
      `@font-face { font-family: ${fontNames[weight]}; src: url(/${getInterPath(
        weight,
      )}) }`,
  );
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Kithmap</title>
<link rel="icon" href="data:,">
<style>
${fontFaces.join('\n')}
html, body, #root { height: 100%; margin: 0; overflow: clip }
#root { display: flex }
</style>
<div id="root"></div>
<script src="/${CANVASKIT_PATH}.js"></script>
<script src="${bundlePath}"></script>
</html>`;
}

/** Resolves after the first build. */
export async function startPreviewServer({
  port,
  isProduction,
}: {
  port: number;
  isProduction: boolean;
}): Promise<PreviewServer> {
  const config = await loadConfig({
    cwd: PROJECT_ROOT,
    config: path.join(__dirname, 'metro.config.js'),
  });
  const { middleware, end } = await createConnectMiddleware(config, {
    watch: true,
  });
  const bundlePath = `/dev/preview/index.bundle?platform=web&dev=${!isProduction}&minify=${isProduction}`;

  function handleRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): void {
    const { pathname } = new URL(request.url ?? '/', `http://${HOST}`);
    const fileType = STATIC_FILE_TYPES.get(pathname);
    if (pathname === '/') {
      response
        .setHeader('content-type', 'text/html')
        .end(createPage(bundlePath));
    } else if (fileType) {
      createReadStream(path.join(PROJECT_ROOT, pathname)).pipe(
        response.setHeader('content-type', fileType),
      );
    } else {
      middleware(request, response, () => response.writeHead(404).end());
    }
  }

  const server = createServer(handleRequest);
  await new Promise<void>(resolve => server.listen(port, HOST, resolve));
  const origin = `http://${HOST}:${port}`;
  console.log('Building the preview…');
  // fetch gives up after five minutes, which a first build on a slow machine can exceed.
  const response = await new Promise<IncomingMessage>((resolve, reject) =>
    get(origin + bundlePath, resolve).on('error', reject),
  );
  const body = await text(response);
  return {
    origin,
    buildError: response.statusCode === 200 ? undefined : body,
    close: async () => {
      server.close();
      await end();
    },
  };
}
