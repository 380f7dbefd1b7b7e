import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, ListGroup, ThemedText, Touchable, useAnnouncement, type IconName } from '@/components/ui';
import { formatCount } from '@/domain/text';
import { spacing, useIsStackedLayout } from '@/theme';

interface QuestionListProps {
  questions: string[];
  icon: IconName;
  onSelect(question: string): void;
}

export function QuestionList({ questions, icon, onSelect }: QuestionListProps): ReactElement {
  const isStacked = useIsStackedLayout();
  useAnnouncement(`${formatCount(questions.length, 'question')} to choose from`);
  return (
    <ListGroup>
      {questions.map((question) => (
        <Touchable key={question} onPress={() => onSelect(question)} style={styles.row}>
          <ThemedText variant="excerpt" style={styles.question}>
            {question}
          </ThemedText>
          {!isStacked && <Icon name={icon} size={18} color="secondaryText" />}
        </Touchable>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  question: { flex: 1, minWidth: 0 },
});
