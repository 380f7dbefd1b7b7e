import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LineFigure } from '@/components/figure/LineFigure';
import { SegmentedControl, ThemedText } from '@/components/ui';
import { LINE_INDEXES_TOP_FIRST, LINE_NAMES, LINE_VALUES, type PartialLines } from '@/domain/lines';
import { MIN_TOUCH_TARGET, spacing } from '@/theme';

const MAX_LINE_WIDTH = 112;
const PICKER_WIDTH = LINE_VALUES.length * MIN_TOUCH_TARGET;
/** Screen and card padding, the gaps and the position number. */
const ROW_CHROME_WIDTH = 4 * spacing.lg + 2 * spacing.md + spacing.lg;

const VALUE_OPTIONS = LINE_VALUES.map((value) => ({ value, label: String(value) }));

interface LinePickerProps {
  lines: PartialLines;
  onChange(lines: PartialLines): void;
}

/** Six four-way pickers, with the hexagram drawn beside them as it is entered. */
export function LinePicker({ lines, onChange }: LinePickerProps): ReactElement {
  const lineWidth = Math.min(MAX_LINE_WIDTH, useWindowDimensions().width - PICKER_WIDTH - ROW_CHROME_WIDTH);
  return (
    <View style={styles.rows}>
      {LINE_INDEXES_TOP_FIRST.map((index) => (
        <View key={index} style={styles.row}>
          <ThemedText aria-hidden variant="detail" color="secondaryText" style={styles.position}>
            {index + 1}
          </ThemedText>
          <LineFigure value={lines[index]} width={lineWidth} />
          <SegmentedControl
            label={`Line ${index + 1}`}
            options={VALUE_OPTIONS.map((option) => ({
              ...option,
              accessibleName: `Line ${index + 1}: ${option.value}, ${LINE_NAMES[option.value]}`,
            }))}
            value={lines[index]}
            onChange={(value) => onChange(lines.map((line, lineIndex) => (lineIndex === index ? value : line)))}
            style={styles.picker}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  position: { fontVariant: ['tabular-nums'] },
  picker: { flex: 1, flexWrap: 'nowrap' },
});
