import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openHexagramLine } from '@/components/shell/navigation';
import { ListGroup, ListRow, ThemedText } from '@/components/ui';
import { formatHexagramTitle } from '@/domain/hexagramLabels';
import { getHexagram, type Cast } from '@/domain/hexagrams';
import { describeMainPassage, selectPassages } from '@/domain/zhuXiRule';
import { spacing } from '@/theme';

/** Names the main passage, and links to lines of the resulting hexagram, which Reading detail does not show. */
export function ZhuXiNote({ cast }: { cast: Cast }): ReactElement | null {
  const sentence = describeMainPassage(cast);
  if (sentence === null) return null;
  return (
    <ListGroup>
      <ThemedText variant="explanation" color="secondaryText" style={styles.sentence}>
        {sentence}
      </ThemedText>
      {selectPassages(cast).map(
        ({ hexagramNumber, passage }) =>
          hexagramNumber === cast.resultingNumber &&
          typeof passage === 'number' && (
            <ListRow
              key={passage}
              title={`Read line ${passage} of ${formatHexagramTitle(getHexagram(hexagramNumber))}`}
              onPress={() => openHexagramLine(hexagramNumber, passage)}
            />
          ),
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ sentence: { paddingVertical: spacing.md } });
