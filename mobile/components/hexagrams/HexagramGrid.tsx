import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NoResults, useHeaderScrollHandler } from '@/components/ui';
import type { Hexagram } from '@/content/hexagrams';
import { spacing } from '@/theme';
import { HexagramTile } from './HexagramTile';

/** Fits "Preponderance", the longest word of any name, at the default text size. */
const MIN_TILE_WIDTH = 104;
const TILE_GAP = spacing.sm;
const ROW_PADDING = spacing.lg - TILE_GAP / 2;

interface HexagramGridProps {
  hexagrams: Hexagram[];
  hasTrigramCaptions: boolean;
  header: ReactElement;
}

/** Each list item is a whole row, so that its tiles have equal heights. */
export function HexagramGrid({ hexagrams, hasTrigramCaptions, header }: HexagramGridProps): ReactElement {
  const insets = useSafeAreaInsets();
  const handleScroll = useHeaderScrollHandler();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(1, Math.floor((width - 2 * ROW_PADDING) / (MIN_TILE_WIDTH * fontScale + TILE_GAP)));
  const rows = Array.from({ length: Math.ceil(hexagrams.length / columnCount) }, (_, rowIndex) =>
    hexagrams.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => String(row[0].number)}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map((hexagram, columnIndex) => (
            <View key={columnIndex} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
              <HexagramTile hexagram={hexagram} hasTrigramCaption={hasTrigramCaptions} />
            </View>
          ))}
        </View>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={
        <NoResults
          title="No hexagram found"
          message="Try a number from 1 to 64, a name, its pinyin or its character."
        />
      }
      onScroll={handleScroll}
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      // The default would scroll to follow a row when the search or the arrangement changes.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  row: { flexDirection: 'row', paddingHorizontal: ROW_PADDING },
  cell: { padding: TILE_GAP / 2 },
});
