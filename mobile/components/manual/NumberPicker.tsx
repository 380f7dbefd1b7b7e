import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { DecorativeFigure } from '@/components/figure/Figure';
import { FieldError, TextField, ThemedText, Touchable } from '@/components/ui';
import { buildLines, findHexagram, resolveCast } from '@/domain/hexagrams';
import { areLinesComplete, EMPTY_LINES, type PartialLines } from '@/domain/lines';
import { createThemedStyles, radius, spacing, useIsStackedLayout } from '@/theme';

const POSITIONS = EMPTY_LINES.map((_, index) => index + 1);

interface NumberPickerProps {
  lines: PartialLines;
  onChange(lines: PartialLines): void;
}

/** Enters a cast as a hexagram number and its changing lines. */
export function NumberPicker({ lines, onChange }: NumberPickerProps): ReactElement {
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const cast = areLinesComplete(lines) ? resolveCast(lines) : null;
  const [numberText, setNumberText] = useState(String(cast?.primaryNumber ?? ''));
  const [positions, setPositions] = useState(cast?.changingPositions ?? []);
  const isNumberInvalid = numberText !== '' && !findHexagram(numberText);

  function updateCast(changedText: string, changedPositions: number[]): void {
    const hexagram = findHexagram(changedText);
    setNumberText(changedText);
    setPositions(changedPositions);
    onChange(hexagram ? buildLines(hexagram, changedPositions) : EMPTY_LINES);
  }

  function togglePosition(position: number): void {
    updateCast(
      numberText,
      positions.includes(position) ? positions.filter((other) => other !== position) : [...positions, position],
    );
  }

  return (
    <View style={styles.picker}>
      <View style={isStacked ? styles.stackedNumberRow : styles.numberRow}>
        <View style={[styles.field, !isStacked && styles.flexible]}>
          <ThemedText aria-hidden variant="label" color="secondaryText">
            Hexagram
          </ThemedText>
          <TextField
            label="Hexagram number"
            variant="title"
            placeholder="1 to 64"
            inputMode="numeric"
            selectTextOnFocus
            value={numberText}
            onChangeText={(text) => updateCast(text, positions)}
            isInvalid={isNumberInvalid}
          />
        </View>
        <DecorativeFigure lines={cast?.lines ?? []} width={84} />
      </View>
      {isNumberInvalid && <FieldError message="Enter a number from 1 to 64." />}
      <View role="group" aria-label="Changing lines" style={styles.field}>
        <ThemedText aria-hidden variant="label" color="secondaryText">
          Changing lines
        </ThemedText>
        <View style={styles.positions}>
          {POSITIONS.map((position) => {
            const isChanging = positions.includes(position);
            return (
              <Touchable
                key={position}
                role="checkbox"
                aria-label={`Line ${position} is changing`}
                aria-checked={isChanging}
                onPress={() => togglePosition(position)}
                style={[styles.position, isChanging && styles.changingPosition]}
              >
                <ThemedText variant="option" color={isChanging ? 'onPrimary' : 'text'}>
                  {position}
                </ThemedText>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: { gap: spacing.lg },
  numberRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xl },
  stackedNumberRow: { flexDirection: 'column-reverse', alignItems: 'center', gap: spacing.lg },
  field: { alignSelf: 'stretch', gap: spacing.sm },
  flexible: { flex: 1 },
  positions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  // Three to a row: the lower trigram, then the upper.
  position: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  changingPosition: { backgroundColor: colors.accent },
}));
