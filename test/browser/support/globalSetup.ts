export { startPreviewServer as default } from './previewServer';
