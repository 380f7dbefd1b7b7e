import { addDays } from 'date-fns/addDays';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, ListGroup, ListRow, Touchable } from '@/components/ui';
import { formatIsoDay } from '@/domain/dayRanges';
import { formatReviewDate, listReviewPresets } from '@/domain/reviewDates';
import { spacing } from '@/theme';

interface OptionRowProps {
  label: string;
  value?: string;
  isSelected: boolean;
  onSelect(): void;
}

function OptionRow({ label, value, isSelected, onSelect }: OptionRowProps): ReactElement {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={isSelected ? undefined : onSelect} style={styles.option}>
      <View style={styles.text}>
        <ListRow title={label} value={value} />
      </View>
      <View style={!isSelected && styles.hidden}>
        <Icon name="check" size={20} />
      </View>
    </Touchable>
  );
}

interface ReviewDateOptionsProps {
  reviewDate: string | null;
  now: Date;
  onChange(reviewDate: string | null): void;
}

export function ReviewDateOptions({ reviewDate, now, onChange }: ReviewDateOptionsProps): ReactElement {
  const presets = listReviewPresets(now);
  return (
    <View role="radiogroup" aria-label="When to look back">
      <ListGroup>
        <OptionRow label="No date" isSelected={reviewDate === null} onSelect={() => onChange(null)} />
        {presets.map((preset) => (
          <OptionRow
            key={preset.label}
            label={preset.label}
            value={formatReviewDate(preset.reviewDate, now)}
            isSelected={preset.reviewDate === reviewDate}
            onSelect={() => onChange(preset.reviewDate)}
          />
        ))}
        <OptionRow
          label="On another date"
          isSelected={reviewDate !== null && presets.every((preset) => preset.reviewDate !== reviewDate)}
          onSelect={() => onChange(formatIsoDay(addDays(now, 1)))}
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  hidden: { opacity: 0 },
});
