/** Usage: server.ts [--port N] [--production] */
import { parseArgs } from 'node:util';
import { startPreviewServer } from './startPreviewServer';

const { values } = parseArgs({
  options: {
    port: { type: 'string', default: '8081' },
    production: { type: 'boolean', default: false },
  },
});

startPreviewServer({
  port: Number(values.port),
  isProduction: values.production,
}).then(({ origin, buildError }) =>
  console.log(
    buildError
      ? `The preview failed to build: ${buildError}`
      : `Kithmap is ready at ${origin}`,
  ),
);
