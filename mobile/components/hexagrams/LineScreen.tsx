import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DiaryList } from '@/components/diary/DiaryList';
import { ReadingOutcomeRow } from '@/components/diary/ReadingOutcomeRow';
import { openHexagram } from '@/components/shell/navigation';
import { Passage } from '@/components/text/Passage';
import { ListGroup, ListRow, Screen, ThemedText } from '@/components/ui';
import type { Hexagram } from '@/content/hexagrams';
import { spacing } from '@/theme';
import { HexagramHeading } from './HexagramHeading';

/** The text of one line, above the readings in which that line changed. */
export function LineScreen({ hexagram, position }: { hexagram: Hexagram; position: number }): ReactElement {
  return (
    <Screen leadingButton="back" title={`Line ${position}`}>
      <DiaryList
        filter={{ castPattern: { primaryNumber: hexagram.number, changingPositions: [position] } }}
        RowComponent={ReadingOutcomeRow}
        header={
          <View style={styles.header}>
            <HexagramHeading hexagram={hexagram} highlightedPosition={position} />
            <Passage
              label={`Line ${position}`}
              text={hexagram.lineTexts[position - 1]}
              explanation={hexagram.lineExplanations[position - 1]}
              isAccented
            />
            <ListGroup>
              <ListRow title="Read the whole hexagram" onPress={() => openHexagram(hexagram.number)} />
            </ListGroup>
          </View>
        }
        emptyState={
          <ThemedText variant="explanation" color="secondaryText" isCentered style={styles.emptyState}>
            When this line changes in a reading of yours, you will find that reading here.
          </ThemedText>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.lg }, emptyState: { padding: spacing.xl } });
