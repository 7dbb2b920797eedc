import type { Ecomap } from '../../src/domain/ecomap';
import {
  addInkStroke,
  addTextAnnotation,
} from '../../src/domain/edits/annotationEdits';
import { updateConnection } from '../../src/domain/edits/connectionEdits';
import { updateNode } from '../../src/domain/edits/nodeEdits';
import { createFamilyMap } from './sampleMaps';

export const ARABIC_LABEL = 'مدرسة (2)';
const CHINESE_LABEL = '奶奶 👩‍👧';
export const HEBREW_LINES = ['שלום, זה פתק!', 'שורה שנייה (2)'];

/** Returns the family map with labels and a note in scripts that Inter lacks. */
export function createMultilingualMap(): Ecomap {
  let map = updateNode(createFamilyMap(), 'school', { label: ARABIC_LABEL });
  map = updateNode(map, 'grandma', { label: CHINESE_LABEL });
  return addTextAnnotation(map, 'hebrew-note', HEBREW_LINES.join('\n'), {
    x: -400,
    y: -400,
  });
}

/** Returns the family map with a note, a stylus stroke and a line label outside its ring. */
export function createOutlierMap(): Ecomap {
  let map = addTextAnnotation(createFamilyMap(), 'outer-note', 'Call back', {
    x: -900,
    y: -900,
  });
  map = updateConnection(map, 'carmen-parish', {
    label: 'They run the Saturday food bank together',
  });
  return addInkStroke(map, {
    id: 'outer-ink',
    color: '#C93434',
    strokeWidth: 6,
    points: Array.from({ length: 40 }, (_, index) => ({
      x: 600 + 5 * index,
      y: 40 * Math.sin(index / 3),
      p: 0.3 + index / 80,
    })),
  });
}

/** Returns the family map with a note so far away that a PNG at 2x would need 1.6 GB. */
export function createOversizedMap(): Ecomap {
  return addTextAnnotation(createFamilyMap(), 'far-note', 'Far away', {
    x: 10000,
    y: 10000,
  });
}
