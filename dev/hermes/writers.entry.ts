import { compareStates } from '../../src/domain/comparison';
import { deleteNode, updateNode } from '../../src/domain/edits/nodeEdits';
import { encodeFile } from '../../src/export/encodeFile';
import { FILE_FORMATS } from '../../src/export/exportFormats';
import { A4_PAPER } from '../../src/export/page/paper';
import { prepareFile, prepareSummary } from '../../src/export/prepareExport';
import { createRandomMap } from '../samples/randomMaps';
import { createFamilyMap } from '../samples/sampleMaps';
import { createFakeGraphics } from './graphics.fake';
import { runMain } from './runMain';

/** Exports a comparison with ink and a label that Inter lacks, to reach every branch of the writers. */
async function writeAllFormats(): Promise<Record<string, string>> {
  const graphics = createFakeGraphics();
  const earlierMap = createFamilyMap();
  const ink = createRandomMap({ seed: 1, nodeCount: 0, strokeCount: 2 });
  const map = {
    ...deleteNode(
      updateNode(earlierMap, 'school', { label: 'مدرسة (2)' }),
      'housing',
    ),
    annotations: [...earlierMap.annotations, ...ink.annotations],
  };
  const source = { map, comparison: compareStates(earlierMap, map) };

  const outputs: Record<string, string> = {
    summary: prepareSummary(source, true).text,
  };
  for (const format of FILE_FORMATS) {
    const options = {
      format,
      showLegend: true,
      hideNames: false,
      paper: A4_PAPER,
    };
    const file = prepareFile(source, options, graphics);
    outputs[format] = (await encodeFile(file, graphics)).content;
  }
  return outputs;
}

runMain(writeAllFormats);
