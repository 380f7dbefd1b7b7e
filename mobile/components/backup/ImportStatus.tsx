import type { ComponentProps, ReactElement } from 'react';
import { FileStatus } from '@/components/export/FileStatus';

export const IMPORT_SCREEN_TITLE = 'Import database';

export function ImportStatus(props: Omit<ComponentProps<typeof FileStatus>, 'screenTitle' | 'format'>): ReactElement {
  return <FileStatus screenTitle={IMPORT_SCREEN_TITLE} format="json" {...props} />;
}
