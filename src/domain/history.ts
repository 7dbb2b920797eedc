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

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Compares JSON values deeply. An undefined field equals an absent one. */
function isSameValue(first: unknown, second: unknown): boolean {
  if (first === second) {
    return true;
  }
  if (!isObject(first) || !isObject(second)) {
    return false;
  }
  return Object.keys({ ...first, ...second }).every(key =>
    isSameValue(first[key], second[key]),
  );
}

/**
 * Consecutive edits with the same mergeKey, such as keystrokes in a field, form
 * one step. That step is dropped if it ends with the content that it began with.
 */
export function commitEdit(
  history: History,
  map: Ecomap,
  mergeKey?: string,
): History {
  if (map === history.present) {
    return history;
  }
  if (mergeKey === undefined || mergeKey !== history.mergeKey) {
    const past = [...history.past, history.present];
    return {
      past: past.slice(-LIMITS.undoStepCount),
      present: map,
      future: [],
      mergeKey,
    };
  }
  const stepStart = history.past[history.past.length - 1];
  return isSameValue(stepStart, { ...map, updatedAt: stepStart.updatedAt })
    ? { ...undoEdit(history), future: [] }
    : { ...history, present: map };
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
