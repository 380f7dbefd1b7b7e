// expo-file-system runs on the in-memory mock that ships with it.
import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createExpoFiles } from './files';
import { isSystemPromptOpen } from './systemPrompts';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));

function createCacheFile(path: string, text = '') {
  const file = new File(Paths.cache, path);
  file.parentDirectory.create({ idempotent: true });
  file.write(text);
  return file;
}

describe('writing', () => {
  test('encodes text as UTF-8 and keeps its byte order mark', async () => {
    const { uri } = await createExpoFiles().writeTextFile('journal', 'csv', '\uFEFF乾');

    expect([...(await new File(uri).bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xe4, 0xb9, 0xbe]);
  });

  test('replaces a longer export of the same name', async () => {
    const files = createExpoFiles();
    await files.writeTextFile('backup', 'json', '[1, 2, 3]');

    const { uri } = await files.writeTextFile('backup', 'json', '[]');

    expect(await new File(uri).text()).toBe('[]');
  });

  test.each([
    ['Exports/backup.json', false],
    ['DocumentPicker/copy.json', false],
    ['Print/unfinished.pdf', false],
    ['Fonts/serif.ttf', true],
  ])('after a launch, %s exists: %s', (path, expected) => {
    const file = createCacheFile(path);

    createExpoFiles();

    expect(file.exists).toBe(expected);
  });
});

describe('sharing', () => {
  test.each([
    ['csv', { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }],
    ['json', { mimeType: 'application/json', UTI: 'public.json' }],
    ['pdf', { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }],
  ] as const)('passes the URI and type of a %s file', async (format, expectedOptions) => {
    await createExpoFiles().shareFile({ uri: 'file:///export', name: 'export', format });

    expect(shareAsync).toHaveBeenLastCalledWith('file:///export', expectedOptions);
  });

  test('counts the share sheet as a system prompt', async () => {
    const sharing = createExpoFiles().shareFile({ uri: 'file:///export', name: 'export', format: 'csv' });

    expect(isSystemPromptOpen()).toBe(true);
    await sharing;
  });
});

describe('picking', () => {
  test('offers files of every type, and asks for a readable copy', async () => {
    await createExpoFiles().pickFile();

    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
  });

  test('counts the picker as a system prompt', async () => {
    const picking = createExpoFiles().pickFile();

    expect(isSystemPromptOpen()).toBe(true);
    await picking;
  });

  test('returns null when the user cancels', async () => {
    expect(await createExpoFiles().pickFile()).toBeNull();
  });

  test('measures the copy, because an Android provider may report no size', async () => {
    const files = createExpoFiles();
    const { uri } = createCacheFile('DocumentPicker/copy.json', '{}');
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValueOnce({ canceled: false, assets: [{ uri, name: 'backup.json', lastModified: 0 }] });

    expect(await files.pickFile()).toMatchObject({ name: 'backup.json', byteCount: 2 });
  });
});

describe('printing', () => {
  beforeEach(() => {
    jest
      .mocked(printToFileAsync)
      .mockImplementation(async () => ({ uri: createCacheFile('Print/random.pdf', '%PDF').uri, numberOfPages: 1 }));
    jest.mocked(Asset.fromModule).mockReturnValue({
      downloadAsync: async () => ({ localUri: createCacheFile('Fonts/serif.ttf', 'font').uri }),
    } as Asset);
  });

  test('asks for A4 pages with margins, at the normal text size', async () => {
    await createExpoFiles().printPdf('journal', '<p>Text</p>');

    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: '<p>Text</p>',
      width: 595,
      height: 842,
      margins: { top: 54, right: 60, bottom: 60, left: 60 },
      textZoom: 100,
    });
  });

  test('moves the PDF to a file with the given name', async () => {
    await createExpoFiles().printPdf('journal', '<p>Text</p>');

    expect(await new File(Paths.cache, 'Exports/journal.pdf').text()).toBe('%PDF');
  });

  test('embeds fonts as data URLs', async () => {
    expect(await createExpoFiles().loadPrintStyles()).toContain(
      "@font-face { font-family: 'SixfoldKai-Regular'; src: url('data:font/ttf;base64,Zm9udA=='); }",
    );
  });

  test('sets page margins in CSS only on Android, which ignores the margins option', async () => {
    expect((await createExpoFiles().loadPrintStyles()).includes('@page')).toBe(Platform.OS === 'android');
  });
});
