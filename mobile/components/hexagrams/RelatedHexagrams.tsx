import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DecorativeFigure } from '@/components/figure/Figure';
import { FigureRow } from '@/components/figure/FigureRow';
import { openHexagram } from '@/components/shell/navigation';
import { Icon, ListGroup, Section, ThemedText, Touchable } from '@/components/ui';
import type { Hexagram } from '@/content/hexagrams';
import { formatHexagramTitle } from '@/domain/hexagramLabels';
import { getRelatedHexagrams, type HexagramRelation } from '@/domain/hexagramRelations';
import { buildLines } from '@/domain/hexagrams';
import { useIsStackedLayout } from '@/theme';

const RELATIONS: { relation: HexagramRelation; description: string }[] = [
  { relation: 'nuclear', description: 'Nuclear · from the four inner lines' },
  { relation: 'inverse', description: 'Inverse · turned upside down' },
  { relation: 'opposite', description: 'Opposite · every line changed' },
];

interface RelationRowProps {
  description: string;
  hexagram: Hexagram;
  /** Whether the relation leads back to the hexagram on screen. */
  isCurrent: boolean;
}

function RelationRow({ description, hexagram, isCurrent }: RelationRowProps): ReactElement {
  const isStacked = useIsStackedLayout();
  const content = (
    <FigureRow figure={<DecorativeFigure lines={buildLines(hexagram)} width={44} />}>
      <ThemedText variant="excerpt">{isCurrent ? 'The same hexagram' : formatHexagramTitle(hexagram)}</ThemedText>
      <ThemedText variant="detail" color="secondaryText">
        {description}
      </ThemedText>
    </FigureRow>
  );
  if (isCurrent) return content;
  return (
    <Touchable onPress={() => openHexagram(hexagram.number)} style={styles.row}>
      {content}
      {!isStacked && <Icon name="chevronRight" size={18} color="secondaryText" />}
    </Touchable>
  );
}

export function RelatedHexagrams({ hexagram }: { hexagram: Hexagram }): ReactElement {
  const relatedHexagrams = getRelatedHexagrams(hexagram);
  return (
    <Section title="Related hexagrams">
      <ListGroup>
        {RELATIONS.map(({ relation, description }) => (
          <RelationRow
            key={relation}
            description={description}
            hexagram={relatedHexagrams[relation]}
            isCurrent={relatedHexagrams[relation].number === hexagram.number}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
