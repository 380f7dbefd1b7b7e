export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8090);
export const API_PORT = PREVIEW_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;

export interface PreviewOptions {
  fontScale: number;
  /** The subdirectory that `captureState` writes to. When null, it runs axe instead. */
  screenshotVariant: string | null;
}
