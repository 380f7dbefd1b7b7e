import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '@/components/ui';
import { parseSections } from '@/domain/generatedText';
import type { Reading } from '@/domain/reading';
import { spacing } from '@/theme';
import { GeneratedTextScreen } from './GeneratedTextScreen';

const REFLECTION_HEADING = 'To reflect on';

function InterpretationText({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.sections}>
      {parseSections(text).map(({ heading, body }, index) => (
        <View key={index} style={styles.section}>
          {heading !== null && (
            <ThemedText role="heading" variant="label" color={heading.startsWith('Line') ? 'accent' : 'secondaryText'}>
              {heading}
            </ThemedText>
          )}
          <ThemedText variant={heading === REFLECTION_HEADING ? 'passageItalic' : 'passage'} selectable>
            {body}
          </ThemedText>
        </View>
      ))}
      <ThemedText variant="detail" color="secondaryText">
        A perspective to think with, not a prediction.
      </ThemedText>
    </View>
  );
}

export function InterpretationScreen({ reading }: { reading: Reading }): ReactElement {
  return (
    <GeneratedTextScreen
      reading={reading}
      kind="custom"
      title="Interpretation"
      failureTitle="Couldn't get an interpretation. Try again."
      renderText={(text) => <InterpretationText text={text} />}
    />
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xl, marginTop: spacing.xs },
  section: { gap: spacing.xs },
});
