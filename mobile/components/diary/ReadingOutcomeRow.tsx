import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ThemedText } from '@/components/ui';
import type { ReadingPreview } from '@/domain/readingPreview';
import { joinWithAnd } from '@/domain/text';
import { createThemedStyles, spacing } from '@/theme';
import { ReadingRow } from './ReadingRow';

interface ReadingOutcomeRowProps {
  reading: ReadingPreview & { sharedPositions?: number[] };
}

/** A reading in a list, with the start of its outcome and any changing lines that it shares with another. */
export function ReadingOutcomeRow({ reading }: ReadingOutcomeRowProps): ReactElement {
  const styles = useStyles();
  const { sharedPositions = [] } = reading;
  return (
    <ReadingRow reading={reading}>
      {sharedPositions.length > 0 && (
        <ThemedText variant="detail" color="accent">
          {sharedPositions.length === 1 ? 'Line' : 'Lines'} {joinWithAnd(sharedPositions)} changed here too
        </ThemedText>
      )}
      {reading.hasOutcome && (
        <View style={styles.outcome}>
          <ThemedText variant="passageItalic" color="secondaryText" numberOfLines={4}>
            {reading.outcomeExcerpt.trim()}
          </ThemedText>
        </View>
      )}
    </ReadingRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  outcome: { marginTop: spacing.xs, paddingLeft: spacing.md, borderLeftWidth: 2, borderLeftColor: colors.divider },
}));
