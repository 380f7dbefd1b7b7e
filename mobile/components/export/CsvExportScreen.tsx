import type { ReactElement } from 'react';
import { useCsvExport } from '@/state/exports';
import { ExportStatus } from './ExportStatus';

export function CsvExportScreen(): ReactElement {
  return (
    <ExportStatus
      format="csv"
      fileExport={useCsvExport()}
      description="It has one row for each reading, and opens in any spreadsheet."
    />
  );
}
