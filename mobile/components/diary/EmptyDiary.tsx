import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DecorativeFigure } from '@/components/figure/Figure';
import { Button, EmptyState, LargeTitle } from '@/components/ui';
import { spacing } from '@/theme';

export function EmptyDiary(): ReactElement {
  return (
    <>
      <View style={styles.title}>
        <LargeTitle>Diary</LargeTitle>
      </View>
      <EmptyState
        illustration={<DecorativeFigure lines={[7]} width={120} />}
        title="No readings yet"
        message="Write down a question, toss three coins six times, and keep what you learn here."
      >
        <Button label="New reading" onPress={() => router.navigate('/new')} />
        <Button label="Enter one I cast myself" variant="plain" onPress={() => router.navigate('/manual')} />
      </EmptyState>
    </>
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: spacing.lg } });
