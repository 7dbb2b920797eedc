import assert from 'node:assert/strict';
import path from 'node:path';
import { readPdf } from '../testing/readPdf';
import { parseSvg } from '../testing/parseSvg';
import { runOnHermes } from './runOnHermes';

async function checkWriters(): Promise<void> {
  const output = await runOnHermes(path.join(__dirname, 'writers.entry.ts'));
  const { svg, png, pdf, summary } = JSON.parse(output);

  assert.match(parseSvg(svg).text, /مدرسة/);
  assert.equal(Buffer.from(png, 'base64').toString('latin1', 1, 4), 'PNG');
  assert.match((await readPdf(Buffer.from(pdf, 'base64'))).text, /Lucía, 8/);
  assert.match(summary, /Healthcare 1/);
  console.log('The SVG, PNG, PDF and summary writers run on Hermes.');
}

checkWriters();
