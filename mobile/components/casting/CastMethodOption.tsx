import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, ThemedText, Touchable } from '@/components/ui';
import type { CastMethod } from '@/domain/castMethods';
import { METHOD_LABELS } from '@/domain/reading';
import { spacing, useIsStackedLayout } from '@/theme';
import { CastMethodIllustration } from './CastMethodIllustration';

const METHOD_DESCRIPTIONS: Record<CastMethod, string> = {
  app_coins: 'One toss for each line. Yin and yang are equally likely to change.',
  app_yarrow: 'The older way, with 49 stalks. Yang changes three times as often as yin.',
};

interface CastMethodOptionProps {
  method: CastMethod;
  isSelected: boolean;
  onPress(): void;
}

export function CastMethodOption({ method, isSelected, onPress }: CastMethodOptionProps): ReactElement {
  const isStacked = useIsStackedLayout();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.option}>
      {!isStacked && <CastMethodIllustration method={method} />}
      <View style={styles.text}>
        <ThemedText variant="heading">{METHOD_LABELS[method]}</ThemedText>
        <ThemedText variant="detail" color="secondaryText">
          {METHOD_DESCRIPTIONS[method]}
        </ThemedText>
      </View>
      <View style={!isSelected && styles.hidden}>
        <Icon name="check" color="primary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
  text: { flex: 1, gap: spacing.xs },
  hidden: { opacity: 0 },
});
