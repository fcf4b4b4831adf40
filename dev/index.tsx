// The browser preview's entry point. Skia needs CanvasKit before any app module is evaluated.
declare const CanvasKitInit: (options: {
  locateFile: (name: string) => string;
}) => Promise<unknown>;

// React's development build would otherwise enumerate CanvasKit's heap whenever an image is a prop.
Object.assign(console, {timeStamp: undefined});

const loadPreview = async (): Promise<void> => {
  const CanvasKit = await CanvasKitInit({
    locateFile: name => `/canvaskit/${name}`,
  });
  Object.assign(globalThis, {CanvasKit});
  const {startPreview} = await import('./browser/startPreview');
  await startPreview();
};

loadPreview();

export {};
