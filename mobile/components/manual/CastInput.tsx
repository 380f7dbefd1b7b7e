import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Section, SegmentedControl, ThemedText, useAnnouncement, type SegmentOption } from '@/components/ui';
import { formatCastSummary } from '@/domain/hexagramLabels';
import { areLinesComplete, type PartialLines } from '@/domain/lines';
import { spacing } from '@/theme';
import { LinePicker } from './LinePicker';
import { NumberPicker } from './NumberPicker';

const INPUT_MODES = {
  lines: { Picker: LinePicker, hint: 'Start with line 1, at the bottom.' },
  number: { Picker: NumberPicker, hint: 'Lines count from the bottom.' },
};

type InputMode = keyof typeof INPUT_MODES;

const MODE_OPTIONS: SegmentOption<InputMode>[] = [
  { value: 'lines', label: 'Line by line' },
  { value: 'number', label: 'By number' },
];

interface CastInputProps {
  lines: PartialLines;
  onChange(lines: PartialLines): void;
  /** A new value clears the typed number and keeps the input mode. */
  resetKey?: number;
}

export function CastInput({ lines, onChange, resetKey }: CastInputProps): ReactElement {
  const [inputMode, setInputMode] = useState<InputMode>('lines');
  const { Picker, hint } = INPUT_MODES[inputMode];
  const summary = areLinesComplete(lines) ? formatCastSummary(lines) : null;
  useAnnouncement(summary);
  return (
    <Section>
      <SegmentedControl
        label="How to enter the cast"
        options={MODE_OPTIONS}
        value={inputMode}
        onChange={setInputMode}
      />
      <Card>
        <Picker key={resetKey} lines={lines} onChange={onChange} />
        <View style={styles.summary}>
          {summary !== null ? (
            <ThemedText variant="heading" isCentered>
              {summary}
            </ThemedText>
          ) : (
            <ThemedText variant="explanation" color="secondaryText" isCentered>
              {hint}
            </ThemedText>
          )}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ summary: { minHeight: spacing.xl, marginTop: spacing.lg } });
