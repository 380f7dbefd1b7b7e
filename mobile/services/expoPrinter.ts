import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { fontAssets } from '@/theme/fontAssets';
import { formatFontFaceRule, PAGE_MARGIN_RULE, PAGE_MARGINS, PAGE_SIZE } from './printStyles';

/** expo-print loads fonts only from data URLs. */
async function embedFont([fontFamily, assetId]: [string, number]): Promise<string> {
  const { localUri } = await Asset.fromModule(assetId).downloadAsync();
  if (localUri === null) throw new Error(`font asset ${fontFamily} has no localUri`);
  return formatFontFaceRule(fontFamily, `data:font/ttf;base64,${await new File(localUri).base64()}`);
}

export async function loadPrintStyles(): Promise<string> {
  const fontRules = await Promise.all(Object.entries(fontAssets).map(embedFont));
  // Android takes page margins from CSS, and iOS from the `margins` option.
  return (Platform.OS === 'android' ? [...fontRules, PAGE_MARGIN_RULE] : fontRules).join('\n');
}

export async function printHtml(html: string, outputFile: File): Promise<void> {
  // Without `textZoom`, Android's WebView applies the system text size to the document.
  const { uri } = await printToFileAsync({ html, ...PAGE_SIZE, margins: PAGE_MARGINS, textZoom: 100 });
  await new File(uri).move(outputFile, { overwrite: true });
}
