import { fontFamilies } from './typography';

export const fontAssets: Record<string, number> = {
  [fontFamilies.serif]: require('../assets/fonts/SourceSerif4-Regular.ttf'),
  [fontFamilies.serifItalic]: require('../assets/fonts/SourceSerif4-It.ttf'),
  [fontFamilies.serifSemibold]: require('../assets/fonts/SourceSerif4-Semibold.ttf'),
  [fontFamilies.chinese]: require('../assets/fonts/SixfoldKai-Regular.ttf'),
};
