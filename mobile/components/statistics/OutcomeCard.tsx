import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { ThemedText } from '@/components/ui';
import type { Statistics } from '@/domain/statistics';
import { describeOutcomes, formatShare } from '@/domain/statistics/summaries';
import { spacing, useColors } from '@/theme';
import { ChartCard } from './ChartCard';
import { ChartText } from './ChartText';

const RING_SIZE = 76;
const RING_THICKNESS = 12;
const RING_CENTER = RING_SIZE / 2;
const RING_RADIUS = (RING_SIZE - RING_THICKNESS) / 2;
const RING_CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

function ShareRing({ share }: { share: number }): ReactElement {
  const colors = useColors();
  const ringProps = { cx: RING_CENTER, cy: RING_CENTER, r: RING_RADIUS, strokeWidth: RING_THICKNESS, fill: 'none' };
  return (
    <Svg width={RING_SIZE} height={RING_SIZE}>
      <Circle {...ringProps} stroke={colors.fill} />
      {share > 0 && (
        <Circle
          {...ringProps}
          stroke={colors.chart}
          strokeDasharray={[share * RING_CIRCUMFERENCE, RING_CIRCUMFERENCE]}
          transform={`rotate(-90 ${RING_CENTER} ${RING_CENTER})`}
        />
      )}
    </Svg>
  );
}

export function OutcomeCard({ statistics }: { statistics: Statistics }): ReactElement {
  const { outcomeCount, readingCount } = statistics;
  const share = outcomeCount / readingCount;
  return (
    <ChartCard title="How it unfolded" summary={describeOutcomes(readingCount, outcomeCount)}>
      <View
        accessible
        role="img"
        aria-label={`${formatShare(share)} of readings have an outcome note`}
        style={styles.chart}
      >
        <ShareRing share={share} />
        <View style={styles.text}>
          <ThemedText variant="largeTitle">{formatShare(share)}</ThemedText>
          <ChartText>have an outcome note</ChartText>
        </View>
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
});
