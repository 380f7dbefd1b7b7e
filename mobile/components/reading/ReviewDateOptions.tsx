import { addDays } from 'date-fns/addDays';
import type { ReactElement } from 'react';
import { ListGroup, ListRow, RadioRow } from '@/components/ui';
import { formatIsoDay } from '@/domain/dates';
import { formatReviewDate, listReviewPresets } from '@/domain/reviewDates';

interface ReviewDateOptionsProps {
  reviewDate: string | null;
  now: Date;
  onChange(reviewDate: string | null): void;
}

export function ReviewDateOptions({ reviewDate, now, onChange }: ReviewDateOptionsProps): ReactElement {
  const presets = listReviewPresets(now);
  return (
    <ListGroup role="radiogroup" aria-label="When to look back">
      <RadioRow isSelected={reviewDate === null} onSelect={() => onChange(null)}>
        <ListRow title="No date" />
      </RadioRow>
      {presets.map((preset) => (
        <RadioRow
          key={preset.label}
          isSelected={preset.reviewDate === reviewDate}
          onSelect={() => onChange(preset.reviewDate)}
        >
          <ListRow title={preset.label} value={formatReviewDate(preset.reviewDate, now)} />
        </RadioRow>
      ))}
      <RadioRow
        isSelected={reviewDate !== null && presets.every((preset) => preset.reviewDate !== reviewDate)}
        onSelect={() => onChange(formatIsoDay(addDays(now, 1)))}
      >
        <ListRow title="On another date" />
      </RadioRow>
    </ListGroup>
  );
}
