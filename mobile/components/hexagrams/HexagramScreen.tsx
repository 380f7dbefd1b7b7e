import type { ReactElement } from 'react';
import { Passage } from '@/components/text/Passage';
import { LoadErrorNotice, QueryFallback, ScrollScreen } from '@/components/ui';
import type { Hexagram } from '@/content/hexagrams';
import { formatHexagramTitle } from '@/domain/hexagramLabels';
import { useHexagramCountsQuery } from '@/state/hexagramCounts';
import { HexagramHeading } from './HexagramHeading';
import { HexagramLines } from './HexagramLines';
import { HexagramTrigrams } from './HexagramTrigrams';
import { JournalCountRow } from './JournalCountRow';
import { RelatedHexagrams } from './RelatedHexagrams';

function HexagramContent({ hexagram }: { hexagram: Hexagram }): ReactElement {
  const query = useHexagramCountsQuery(hexagram.number);
  // The counts add rows between the passages, so the text waits for them instead of shifting.
  if (query.isPending) return <QueryFallback query={query} />;
  return (
    <>
      {query.isError ? (
        <LoadErrorNotice title="Couldn’t load your readings" onRetry={query.refetch} />
      ) : (
        <JournalCountRow
          hexagramNumber={hexagram.number}
          primaryCount={query.data.primaryCount}
          resultingCount={query.data.resultingCount}
        />
      )}
      <Passage label="Judgement" text={hexagram.judgement} explanation={hexagram.judgementExplanation} />
      <Passage label="Image" text={hexagram.image} />
      <HexagramLines hexagram={hexagram} readingCounts={query.data?.lineCounts} />
      <HexagramTrigrams hexagram={hexagram} />
      <RelatedHexagrams hexagram={hexagram} />
    </>
  );
}

export function HexagramScreen({ hexagram }: { hexagram: Hexagram }): ReactElement {
  return (
    <ScrollScreen leadingButton="back" scrolledTitle={formatHexagramTitle(hexagram)}>
      <HexagramHeading hexagram={hexagram} />
      <HexagramContent hexagram={hexagram} />
    </ScrollScreen>
  );
}
