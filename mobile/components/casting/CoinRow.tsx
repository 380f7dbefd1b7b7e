import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HEADS, TAILS, tossCoins, type CoinValue } from '@/domain/coins';
import { spacing, useIsStackedLayout } from '@/theme';
import type { CastAnimationProps } from './castPresentations';
import { Coin } from './Coin';
import { ResultLabel } from './ResultLabel';

const INITIAL_COINS: CoinValue[] = [HEADS, TAILS, HEADS];

export function CoinRow({ randomBytes, isAnimating, scale }: CastAnimationProps): ReactElement {
  const coins = randomBytes.map(tossCoins).at(-1)?.coins;
  const separator = useIsStackedLayout() ? '\n' : ' · ';
  return (
    <View style={styles.row}>
      {(coins ?? INITIAL_COINS).map((value, index) => (
        <View key={index} style={styles.column}>
          <Coin
            key={randomBytes.length}
            index={index}
            isHeads={value === HEADS}
            isTossed={coins !== undefined}
            scale={scale}
          />
          <ResultLabel isHidden={!coins || isAnimating}>
            {`${value === HEADS ? 'Heads' : 'Tails'}${separator}${value}`}
          </ResultLabel>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-evenly' },
  column: { alignItems: 'center', gap: spacing.md },
});
