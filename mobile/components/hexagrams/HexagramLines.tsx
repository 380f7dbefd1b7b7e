import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openHexagramLine } from '@/components/shell/navigation';
import { AllLinesPassage } from '@/components/text/AllLinesPassage';
import { LinePassage } from '@/components/text/LinePassage';
import { TextSection } from '@/components/text/TextSection';
import { ListGroup, ListRow } from '@/components/ui';
import type { Hexagram } from '@/content/hexagrams';
import { formatCount } from '@/domain/text';
import { spacing } from '@/theme';

interface HexagramLinesProps {
  hexagram: Hexagram;
  /** For each line, bottom first, the number of readings in which it changed. */
  readingCounts?: number[];
}

export function HexagramLines({ hexagram, readingCounts = [] }: HexagramLinesProps): ReactElement {
  return (
    <TextSection title="The six lines">
      {hexagram.lineTexts.map((_, index) => {
        const position = index + 1;
        return (
          <View key={position} style={styles.line}>
            <LinePassage hexagram={hexagram} position={position} />
            {readingCounts[index] > 0 && (
              <ListGroup>
                <ListRow
                  title={`Line ${position} in your journal`}
                  value={formatCount(readingCounts[index], 'reading')}
                  onPress={() => openHexagramLine(hexagram.number, position)}
                />
              </ListGroup>
            )}
          </View>
        );
      })}
      <AllLinesPassage hexagram={hexagram} />
    </TextSection>
  );
}

const styles = StyleSheet.create({ line: { gap: spacing.md, marginBottom: spacing.sm } });
