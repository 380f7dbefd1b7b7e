import { Asset } from 'expo-asset';
import type { ExportedFile, FileFormat, Files, PickedFile } from '@/services/files';
import { formatFontFaceRule, PAGE_MARGIN_RULE } from '@/services/printStyles';
import { fontAssets } from '@/theme/fontAssets';
import { getPreviewOption } from './previewOptions';

/** The `files` option: `failing` makes file access throw, and `pending` delays it until the option changes. */
async function applyFileFault(): Promise<void> {
  while (getPreviewOption('files') === 'pending') await new Promise((resolve) => setTimeout(resolve, 100));
  if (getPreviewOption('files') === 'failing')
    throw new Error('file access failed because of the option files=failing');
}

async function createBlobFile(baseName: string, format: FileFormat, content: Blob): Promise<ExportedFile> {
  await applyFileFault();
  return { uri: URL.createObjectURL(content), name: `${baseName}.${format}`, format };
}

/** A page cannot write a PDF itself; the browser's print dialog offers to save one. */
function openPrintDialog({ uri, name }: ExportedFile): void {
  document.querySelector('iframe[name=print]')?.remove();
  const frame = Object.assign(document.createElement('iframe'), { name: 'print', title: name, src: uri });
  frame.style.cssText = 'position: fixed; top: 0; visibility: hidden';
  frame.onload = () => frame.contentDocument?.fonts.ready.then(() => frame.contentWindow?.print());
  document.body.append(frame);
}

function downloadFile({ uri, name }: ExportedFile): void {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

async function pickFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  await new Promise((resolve) => Object.assign(input, { onchange: resolve, oncancel: resolve }).click());
  const file = input.files?.[0];
  if (!file) return null;
  return {
    name: file.name,
    byteCount: file.size,
    async readBytes() {
      await applyFileFault();
      return new Uint8Array(await file.arrayBuffer());
    },
  };
}

async function loadPrintStyles(): Promise<string> {
  const fontRules = Object.entries(fontAssets).map(([fontFamily, assetId]) =>
    formatFontFaceRule(fontFamily, new URL(Asset.fromModule(assetId).uri, location.href).href),
  );
  return [...fontRules, PAGE_MARGIN_RULE].join('\n');
}

export function createPreviewFiles(): Files {
  return {
    writeTextFile: (baseName, format, text) => createBlobFile(baseName, format, new Blob([text])),
    loadPrintStyles,
    printPdf: (baseName, html) => createBlobFile(baseName, 'pdf', new Blob([html], { type: 'text/html' })),
    shareFile: async (file) => (file.format === 'pdf' ? openPrintDialog(file) : downloadFile(file)),
    pickFile,
  };
}
