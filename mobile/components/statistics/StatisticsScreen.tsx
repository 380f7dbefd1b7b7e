import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryFallback, Screen, ScrollScreen } from '@/components/ui';
import { MIN_PATTERN_READING_COUNT } from '@/domain/statistics';
import { useStatisticsQuery } from '@/state/statistics';
import { spacing } from '@/theme';
import { EmptyPatterns } from './EmptyPatterns';
import { HeadlineCards } from './HeadlineCards';
import { PatternCards } from './PatternCards';

export function StatisticsScreen(): ReactElement {
  const statisticsQuery = useStatisticsQuery();
  if (!statisticsQuery.isSuccess) {
    return (
      <Screen leadingButton="menu" largeTitle="Statistics">
        <QueryFallback query={statisticsQuery} />
      </Screen>
    );
  }

  const statistics = statisticsQuery.data;
  return (
    <ScrollScreen leadingButton="menu" largeTitle="Statistics">
      <View style={styles.cards}>
        <HeadlineCards statistics={statistics} />
        {statistics.readingCount < MIN_PATTERN_READING_COUNT ? (
          <EmptyPatterns />
        ) : (
          <PatternCards statistics={statistics} />
        )}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.md } });
