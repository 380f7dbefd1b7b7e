import type { TextStyle } from 'react-native';

/** Enlarges `chineseDisplay` for a name of one character, so that it balances the figure beside it. */
export const singleCharacterStyle: TextStyle = { fontSize: 124, lineHeight: 140 };
