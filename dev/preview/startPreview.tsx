import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createPreviewServices } from './createPreviewServices';
import { mountDevPanel } from './devPanel';
import { readStoredMaps, storeInitialMaps } from './storedMaps';

/** A browser follows a tap with a click, which would land on the sheet that the tap opened. A phone does not. */
function suppressClickAfterCanvasTap(): void {
  document.addEventListener('touchend', event => {
    if (
      event.cancelable &&
      event.target instanceof Element &&
      event.target.closest('[data-testid="canvas-surface"]')
    ) {
      event.preventDefault();
    }
  });
}

export async function startPreview(): Promise<void> {
  // The parameters set the starting state, so a reload must not apply them again.
  const parameters = new URLSearchParams(location.search);
  history.replaceState(null, '', location.pathname);

  const services = await createPreviewServices(parameters.get('tier'));
  await storeInitialMaps(services, Number(parameters.get('mapCount')));
  window.preview = { services, readMaps: () => readStoredMaps(services) };

  suppressClickAfterCanvasTap();
  createRoot(document.getElementById('root')!).render(
    <App services={services} />,
  );
  if (!navigator.webdriver) {
    mountDevPanel(services);
  }
}
