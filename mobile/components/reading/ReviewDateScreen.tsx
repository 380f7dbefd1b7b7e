import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, FieldError, ListGroup, ListRow, ScrollScreen, Section } from '@/components/ui';
import { formatIsoDay } from '@/domain/dates';
import type { Reading } from '@/domain/reading';
import { useNow } from '@/state/appState';
import { useUpdateReading } from '@/state/readings';
import { useServices } from '@/state/services';
import { CastCard } from './CastCard';
import { ReviewDateOptions } from './ReviewDateOptions';

/** Each choice is saved at once. */
export function ReviewDateScreen({ reading }: { reading: Reading }): ReactElement {
  const { DateTimeInput } = useServices().controls;
  const navigation = useNavigation();
  const now = useNow();
  const update = useUpdateReading();
  const selectedDate = reading.reviewDate === null ? null : parseISO(reading.reviewDate);
  const footnote =
    reading.outcome.trim() === ''
      ? 'From that day, this reading waits at the top of your Diary until you write how it unfolded.'
      : 'You have already written how this unfolded, so the Diary won’t bring it up again.';

  function saveReviewDate(reviewDate: string | null): void {
    update.mutate({ reading, changes: { reviewDate } });
  }

  function closeScreen(): void {
    // The second press of a double tap would close the reading too.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <ScrollScreen leadingButton="back" title="Look back" footer={<Button label="Done" onPress={closeScreen} />}>
      <CastCard reading={reading} />
      <Section title="When" footnote={footnote}>
        <ReviewDateOptions reviewDate={reading.reviewDate} now={now} onChange={saveReviewDate} />
        {selectedDate && (
          <ListGroup>
            <ListRow title="Date">
              <DateTimeInput
                mode="date"
                label="Date to look back"
                value={selectedDate}
                // A picker cannot display a value below its minimum, and a due date is in the past.
                minimumDate={min([startOfDay(now), selectedDate])}
                onChange={(date) => saveReviewDate(formatIsoDay(date))}
              />
            </ListRow>
          </ListGroup>
        )}
        {update.isError && (
          <FieldError message="Couldn’t save that date. Check that your phone has free storage, and choose it again." />
        )}
      </Section>
    </ScrollScreen>
  );
}
