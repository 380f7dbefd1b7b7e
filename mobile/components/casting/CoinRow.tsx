import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '@/components/ui';
import { HEADS, TAILS, type CoinValue } from '@/domain/coins';
import { spacing, useIsStackedLayout } from '@/theme';
import { Coin } from './Coin';

const INITIAL_COINS: CoinValue[] = [HEADS, TAILS, HEADS];

interface CoinRowProps {
  /** Undefined before the first toss. */
  coins?: CoinValue[];
  isAnimating: boolean;
}

export function CoinRow({ coins, isAnimating }: CoinRowProps): ReactElement {
  const separator = useIsStackedLayout() ? '\n' : ' · ';
  const isResultHidden = !coins || isAnimating;
  return (
    <View style={styles.row}>
      {(coins ?? INITIAL_COINS).map((value, index) => (
        <View key={index} style={styles.column}>
          <Coin index={index} isHeads={value === HEADS} isTossed={coins !== undefined} />
          <ThemedText
            variant="detail"
            color="secondaryText"
            isCentered
            aria-hidden={isResultHidden}
            style={isResultHidden && styles.hidden}
          >
            {`${value === HEADS ? 'Heads' : 'Tails'}${separator}${value}`}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-evenly' },
  column: { alignItems: 'center', gap: spacing.md },
  hidden: { opacity: 0 },
});
