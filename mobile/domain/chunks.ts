/** How many readings long work handles between two progress reports. */
export const CHUNK_SIZE = 500;

/** Receives the completed fraction of a task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Awaits `processChunk` on consecutive slices of `items`, and reports progress after each. */
export async function processInChunks<Item>(
  items: Item[],
  onProgress: ProgressListener,
  processChunk: (chunk: Item[]) => Promise<void>,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += CHUNK_SIZE) {
    const chunk = items.slice(startIndex, startIndex + CHUNK_SIZE);
    await processChunk(chunk);
    onProgress((startIndex + chunk.length) / items.length);
  }
}

/** Returns the listener for a step that takes the whole task from `startFraction` to `endFraction`. */
export function scaleProgress(
  onProgress: ProgressListener,
  startFraction: number,
  endFraction: number,
): ProgressListener {
  return (fraction) => onProgress(startFraction + fraction * (endFraction - startFraction));
}
