import type { ReactElement } from 'react';
import { useReadingPdfExport } from '@/state/exports';
import { ExportStatus } from './ExportStatus';

export function ReadingPdfScreen({ readingId }: { readingId: string }): ReactElement {
  return (
    <ExportStatus
      format="pdf"
      fileExport={useReadingPdfExport(readingId)}
      description="It holds this reading, with its figures, its texts and everything you wrote about it."
    />
  );
}
