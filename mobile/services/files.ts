import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { loadPrintStyles, printHtml } from './expoPrinter';
import { trackSystemPrompt } from './systemPrompts';

const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

const EXPORT_DIRECTORY_NAME = 'Exports';
/** expo-document-picker and expo-print choose the names of their own cache subdirectories. */
const TEMPORARY_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'DocumentPicker', 'Print'];

export type FileFormat = keyof typeof FILE_TYPES;

/** A temporary file that lasts until the next launch. */
export interface ExportedFile {
  uri: string;
  name: string;
  format: FileFormat;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface Files {
  /** Writes `text` as UTF-8. */
  writeTextFile(baseName: string, format: 'csv' | 'json', text: string): Promise<ExportedFile>;
  /** Returns the CSS that gives a document passed to `printPdf` its fonts and page margins. */
  loadPrintStyles(): Promise<string>;
  printPdf(baseName: string, html: string): Promise<ExportedFile>;
  /** Resolves when the share sheet closes. Neither platform reports whether the user cancelled it. */
  shareFile(file: ExportedFile): Promise<void>;
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

async function createExportedFile(
  baseName: string,
  format: FileFormat,
  writeContent: (file: File) => void | Promise<void>,
): Promise<ExportedFile> {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(directory, `${baseName}.${format}`);
  await writeContent(file);
  return { uri: file.uri, name: file.name, format };
}

/** `File.write` is avoided: on Android it ignores a partial write, so full storage could truncate a backup silently. */
function writeText(text: string, outputFile: File): void {
  outputFile.create({ overwrite: true });
  const handle = outputFile.open();
  try {
    handle.writeBytes(new TextEncoder().encode(text));
  } finally {
    handle.close();
  }
}

async function pickFile(): Promise<PickedFile | null> {
  // Mail and cloud apps often relabel a JSON file, so a type filter would hide valid backups.
  const result = await trackSystemPrompt(() => getDocumentAsync({ type: '*/*', copyToCacheDirectory: true }));
  if (result.canceled) return null;
  const [{ name, uri }] = result.assets;
  const file = new File(uri);
  return { name, byteCount: file.size, readBytes: () => file.bytes() };
}

async function deleteCacheDirectory(directoryName: string): Promise<void> {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) directory.delete();
}

/** Call it once, at launch: it also deletes the exports and picked copies of the previous run. */
export function createExpoFiles(): Files {
  // On Android a share can resolve before the receiving app has read the file, so it cannot be deleted sooner.
  // A failed deletion is repeated at the next launch.
  void Promise.allSettled(TEMPORARY_DIRECTORY_NAMES.map(deleteCacheDirectory));

  return {
    writeTextFile: (baseName, format, text) => createExportedFile(baseName, format, (file) => writeText(text, file)),
    loadPrintStyles,
    printPdf: (baseName, html) => createExportedFile(baseName, 'pdf', (file) => printHtml(html, file)),
    shareFile: ({ uri, format }) => trackSystemPrompt(() => shareAsync(uri, FILE_TYPES[format])),
    pickFile,
  };
}
