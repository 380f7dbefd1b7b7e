import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { listReadings } from '@/db/readingChunks';
import { countReadingsByDay, isInDayRange } from '@/db/readingDays';
import { findReading } from '@/db/records';
import { scaleProgress, type ProgressListener } from '@/domain/chunks';
import { formatIsoDay, toLocalDate } from '@/domain/dates';
import type { DayCount, DayRange } from '@/domain/dayRanges';
import { buildCsv } from '@/export/csv';
import { renderJournalDocument, renderReadingDocument } from '@/export/documentHtml';
import type { ExportedFile } from '@/services/files';
import { JOURNAL_KEY } from './journal';
import { useProgressMutation } from './progressMutation';
import { useServices } from './services';

/** The progress shown while the system prints a PDF, which reports none of its own. */
const PRINTING_PROGRESS = 0.6;

export interface FileExport {
  /** Undefined until the file has been written. */
  file: ExportedFile | undefined;
  progress: number;
  hasCreationFailed: boolean;
  isSharing: boolean;
  hasSharingFailed: boolean;
  startExport(): void;
  shareFile(file: ExportedFile): void;
}

/** Creates a file on mount and opens the share sheet for it, unless the component has unmounted by then. */
function useFileExport(createFile: (onProgress: ProgressListener) => Promise<ExportedFile>): FileExport {
  const { files } = useServices();
  const creation = useProgressMutation(createFile);
  const sharing = useMutation({ mutationFn: (file: ExportedFile) => files.shareFile(file) });

  function startExport(): void {
    creation.mutate(undefined, { onSuccess: (file) => sharing.mutate(file) });
  }

  const startOnMount = useEffectEvent(startExport);
  useEffect(() => startOnMount(), []);

  return {
    file: creation.data,
    progress: creation.progress,
    hasCreationFailed: creation.isError,
    isSharing: sharing.isPending,
    hasSharingFailed: sharing.isError,
    startExport,
    shareFile: sharing.mutate,
  };
}

export function useCsvExport(): FileExport {
  const { database, files, clock } = useServices();
  return useFileExport(async (onProgress) => {
    const text = await database.runQuery((session) => buildCsv(session, onProgress));
    return files.writeTextFile(`sixfold-journal-${formatIsoDay(clock.getNow())}`, 'csv', text);
  });
}

/** Exports the readings in `range`, or all of them if it is omitted. */
export function useJournalPdfExport(range?: DayRange): FileExport {
  const { database, files, clock } = useServices();
  return useFileExport(async (onProgress) => {
    const options = {
      condition: range && isInDayRange(range),
      onProgress: scaleProgress(onProgress, 0, PRINTING_PROGRESS),
    };
    const readings = await database.runQuery((session) => listReadings(session, options));
    const html = renderJournalDocument(readings, await files.loadPrintStyles());
    const nameSuffix = range ? `${range.firstDay}-to-${range.lastDay}` : formatIsoDay(clock.getNow());
    return files.printPdf(`sixfold-journal-${nameSuffix}`, html);
  });
}

export function useReadingPdfExport(readingId: string): FileExport {
  const { database, files } = useServices();
  return useFileExport(async (onProgress) => {
    // Autosave does not refresh the cached reading, so only the stored row has the latest notes.
    const reading = await database.runQuery((session) => findReading(session, readingId));
    if (!reading) throw new Error(`no reading has the id ${readingId}`);
    const html = renderReadingDocument(reading, await files.loadPrintStyles());
    onProgress(PRINTING_PROGRESS);
    return files.printPdf(`sixfold-reading-${formatIsoDay(toLocalDate(reading))}`, html);
  });
}

export function useDayCountsQuery(): UseQueryResult<DayCount[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: [JOURNAL_KEY, 'dayCounts'],
    queryFn: () => database.runQuery(countReadingsByDay),
    // An export starts from the first result, so that must not be a cached one.
    gcTime: 0,
  });
}
