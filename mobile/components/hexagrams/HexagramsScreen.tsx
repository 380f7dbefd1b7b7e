import { useState, type ReactElement } from 'react';
import { LargeTitle, Screen, SearchField, SegmentedControl, type SegmentOption } from '@/components/ui';
import { searchHexagrams } from '@/domain/hexagramSearch';
import { listHexagramsByTrigrams, type TrigramFilter } from '@/domain/trigrams';
import { HexagramGrid } from './HexagramGrid';
import { TrigramPicker } from './TrigramPicker';

type Ordering = 'number' | 'trigrams';

const ORDERING_OPTIONS: SegmentOption<Ordering>[] = [
  { value: 'number', label: 'In order' },
  { value: 'trigrams', label: 'By trigrams' },
];

export function HexagramsScreen(): ReactElement {
  const [searchQuery, setSearchQuery] = useState('');
  const [ordering, setOrdering] = useState<Ordering>('number');
  const [filter, setFilter] = useState<TrigramFilter>({ upperTrigram: null, lowerTrigram: null });
  // A search covers all 64, and hides the other controls so that its results show above the keyboard.
  const isSearching = searchQuery.trim() !== '';
  const isByTrigrams = ordering === 'trigrams' && !isSearching;

  return (
    <Screen leadingButton="menu" scrolledTitle="Hexagrams">
      <HexagramGrid
        hexagrams={isByTrigrams ? listHexagramsByTrigrams(filter) : searchHexagrams(searchQuery)}
        hasTrigramCaptions={isByTrigrams}
        header={
          <>
            <LargeTitle>Hexagrams</LargeTitle>
            <SearchField
              label="Search the hexagrams"
              placeholder="Number, name or pinyin"
              value={searchQuery}
              onChangeText={setSearchQuery}
            />
            {!isSearching && (
              <SegmentedControl
                label="Arrangement"
                options={ORDERING_OPTIONS}
                value={ordering}
                onChange={setOrdering}
              />
            )}
            {isByTrigrams && (
              <>
                <TrigramPicker
                  label="Upper trigram"
                  value={filter.upperTrigram}
                  onChange={(upperTrigram) => setFilter({ ...filter, upperTrigram })}
                />
                <TrigramPicker
                  label="Lower trigram"
                  value={filter.lowerTrigram}
                  onChange={(lowerTrigram) => setFilter({ ...filter, lowerTrigram })}
                />
              </>
            )}
          </>
        }
      />
    </Screen>
  );
}
