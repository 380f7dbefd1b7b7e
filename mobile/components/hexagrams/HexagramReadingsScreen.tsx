import type { ReactElement } from 'react';
import { DiaryList } from '@/components/diary/DiaryList';
import { ReadingOutcomeRow } from '@/components/diary/ReadingOutcomeRow';
import { NoResults, Screen } from '@/components/ui';
import type { Hexagram } from '@/content/hexagrams';
import { buildLines } from '@/domain/hexagrams';
import { HexagramListTitle } from './HexagramListTitle';

/** The readings in which `hexagram` is primary or resulting. */
export function HexagramReadingsScreen({ hexagram }: { hexagram: Hexagram }): ReactElement {
  return (
    <Screen leadingButton="back" title="In your journal">
      <DiaryList
        filter={{ hexagramNumber: hexagram.number }}
        RowComponent={ReadingOutcomeRow}
        header={<HexagramListTitle lines={buildLines(hexagram)} />}
        emptyState={
          <NoResults title="Not in your journal yet" message="Readings with this hexagram will gather here." />
        }
      />
    </Screen>
  );
}
