import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { HeaderMenu } from '@/components/ui';
import { MAX_PDF_READING_COUNT } from '@/domain/limits';
import { useReadingCountQuery } from '@/state/readings';

export function DiaryMenu(): ReactElement {
  const { data: readingCount = 0 } = useReadingCountQuery();
  const isEmpty = readingCount === 0;
  const pdfPath = readingCount > MAX_PDF_READING_COUNT ? '/export/pdf-range' : '/export/pdf';
  return (
    <HeaderMenu
      items={[
        { label: 'Export PDF', isDisabled: isEmpty, onSelect: () => router.navigate(pdfPath) },
        { label: 'Export CSV', isDisabled: isEmpty, onSelect: () => router.navigate('/export/csv') },
        { label: 'Manual entry', onSelect: () => router.navigate('/manual') },
      ]}
    />
  );
}
