import type { ReactElement } from 'react';
import type { DayRange } from '@/domain/dayRanges';
import { useJournalPdfExport } from '@/state/exports';
import { ExportStatus } from './ExportStatus';

export function JournalPdfScreen({ range }: { range?: DayRange }): ReactElement {
  return (
    <ExportStatus
      format="pdf"
      fileExport={useJournalPdfExport(range)}
      description="Each reading starts its own page, with its figures, its texts and your notes."
    />
  );
}
