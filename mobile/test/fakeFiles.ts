import type { ExportedFile, FileFormat, PickedFile } from '@/services/files';

export function createPickedFile(content: string | Uint8Array, name = 'backup.json'): PickedFile {
  const bytes = Buffer.from(content);
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}

/** The picker returns `pickedFile`. `sharedFiles` lists what reached the share sheet; a PDF's text is its HTML. */
export function createFakeFiles({ pickedFile = null }: { pickedFile?: PickedFile | null } = {}) {
  const textsByUri = new Map<string, string>();
  const sharedFiles: { name: string; text: string }[] = [];

  async function storeFile(baseName: string, format: FileFormat, text: string): Promise<ExportedFile> {
    const name = `${baseName}.${format}`;
    const uri = `file:///cache/${name}`;
    textsByUri.set(uri, text);
    return { uri, name, format };
  }

  return {
    sharedFiles,
    writeTextFile: jest.fn(storeFile),
    loadPrintStyles: async () => '',
    printPdf: jest.fn((baseName: string, html: string) => storeFile(baseName, 'pdf', html)),
    shareFile: jest.fn(async ({ uri, name }: ExportedFile) => {
      sharedFiles.push({ name, text: textsByUri.get(uri)! });
    }),
    pickFile: jest.fn(async () => pickedFile),
  };
}
