import type { ChangeKind } from '../domain/comparison';
import { createChangeSymbol } from './comparison/changeSymbols';
import { SAMPLE_HEIGHT, SAMPLE_WIDTH } from './connections/samples';
import type { Shape } from './scene';

export function buildComparisonMarks(..._args: unknown[]): never[] {
  return [];
}

export function createChangeSample(kind: ChangeKind): Shape[] {
  return createChangeSymbol(kind, {
    x: SAMPLE_WIDTH / 2,
    y: SAMPLE_HEIGHT / 2,
  });
}
