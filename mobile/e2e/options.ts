export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8090);

export interface PreviewOptions {
  fontScale: number;
  /** The subdirectory that `captureState` writes to. When null, it runs axe instead. */
  screenshotVariant: string | null;
}
