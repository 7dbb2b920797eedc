/** The preview's entry point. Skia reads the global CanvasKit on import, so the app loads after it. */
declare function CanvasKitInit(): Promise<unknown>;

CanvasKitInit().then(async canvasKit => {
  Object.assign(globalThis, { CanvasKit: canvasKit });
  const { startPreview } = await import('./startPreview');
  await startPreview();
});

export {};
