export default () => globalThis.previewServer.stop();
