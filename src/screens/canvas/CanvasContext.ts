import { createContext } from 'react';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { CanvasState } from './useCanvasState';

export const CanvasContext = createContext<CanvasState | null>(null);

export function useCanvas(): CanvasState {
  return useRequiredContext(CanvasContext);
}
