import type { ReactElement } from 'react';
import { DecorativeFigure } from '@/components/figure/Figure';
import { openHexagram } from '@/components/shell/navigation';
import { ThemedText, Touchable } from '@/components/ui';
import type { Hexagram } from '@/content/hexagrams';
import { describeFigure, formatTrigrams } from '@/domain/hexagramLabels';
import { buildLines } from '@/domain/hexagrams';
import { createThemedStyles, radius, spacing } from '@/theme';

interface HexagramTileProps {
  hexagram: Hexagram;
  hasTrigramCaption: boolean;
}

export function HexagramTile({ hexagram, hasTrigramCaption }: HexagramTileProps): ReactElement {
  const styles = useStyles();
  const lines = buildLines(hexagram);
  return (
    <Touchable aria-label={describeFigure(lines)} onPress={() => openHexagram(hexagram.number)} style={styles.tile}>
      <DecorativeFigure lines={lines} width={46} />
      <ThemedText variant="detail" color="secondaryText" style={styles.number}>
        {hexagram.number}{' '}
        <ThemedText variant="chinese" color="secondaryText">
          {hexagram.chineseName}
        </ThemedText>
      </ThemedText>
      <ThemedText variant="tileTitle" isCentered>
        {hexagram.name}
      </ThemedText>
      {hasTrigramCaption && (
        <ThemedText variant="detail" color="secondaryText" isCentered style={styles.trigrams}>
          {formatTrigrams(hexagram)}
        </ThemedText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  number: { marginTop: spacing.sm },
  trigrams: { marginTop: spacing.xs, paddingHorizontal: spacing.sm },
}));
