import type { Ecomap } from './ecomap';
import { LIMITS } from './limits';

export interface History {
  past: Ecomap[];
  present: Ecomap;
  future: Ecomap[];
  /** The mergeKey of the last edit, while that step can still grow. */
  mergeKey?: string;
}

export function createHistory(map: Ecomap): History {
  return { past: [], present: map, future: [] };
}

/** Consecutive edits with the same mergeKey, such as keystrokes in a field, form one step. */
export function commitEdit(
  history: History,
  map: Ecomap,
  mergeKey?: string,
): History {
  if (map === history.present) {
    return history;
  }
  const isMerged = mergeKey !== undefined && mergeKey === history.mergeKey;
  const past = isMerged
    ? history.past
    : [...history.past, history.present].slice(-LIMITS.undoStepCount);
  return { past, present: map, future: [], mergeKey };
}

export function undoEdit(history: History): History {
  const { past, present, future } = history;
  return past.length === 0
    ? history
    : {
        past: past.slice(0, -1),
        present: past[past.length - 1],
        future: [present, ...future],
      };
}

export function redoEdit(history: History): History {
  const { past, present, future } = history;
  return future.length === 0
    ? history
    : { past: [...past, present], present: future[0], future: future.slice(1) };
}
