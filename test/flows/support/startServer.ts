import {startPreviewServer} from '../../../dev/driver/previewServer';

export default async () => {
  globalThis.previewServer = await startPreviewServer();
  process.env.PREVIEW_ADDRESS = JSON.stringify(globalThis.previewServer);
};
