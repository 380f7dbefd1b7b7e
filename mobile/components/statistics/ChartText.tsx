import type { ComponentProps, ReactElement } from 'react';
import { ThemedText } from '@/components/ui';

/** A chart's label, count or summary. `useChartLayout` estimates the width of this text. */
export function ChartText(props: ComponentProps<typeof ThemedText>): ReactElement {
  return <ThemedText variant="detail" color="secondaryText" {...props} />;
}
