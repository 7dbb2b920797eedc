import type { Ecomap } from '../../src/domain/ecomap';
import type { PreviewServices } from './createPreviewServices';

declare global {
  interface Window {
    /** Set by a test before the page loads: the maps of an empty library. */
    initialMaps?: Ecomap[];
    /** Lets tests and the browser console drive the fakes. */
    preview: { services: PreviewServices; readMaps(): Promise<Ecomap[]> };
  }
}
