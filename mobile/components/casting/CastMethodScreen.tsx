import type { ReactElement } from 'react';
import { FieldError, ListGroup, ScrollScreen } from '@/components/ui';
import { CAST_METHODS } from '@/domain/castMethods';
import { usePreferences, useUpdatePreferences } from '@/state/preferences';
import { CastMethodOption } from './CastMethodOption';
import { LineOdds } from './LineOdds';

export function CastMethodScreen(): ReactElement {
  const { castMethod } = usePreferences();
  const update = useUpdatePreferences();
  return (
    <ScrollScreen leadingButton="back" largeTitle="Cast with">
      <ListGroup role="radiogroup" aria-label="Casting method">
        {CAST_METHODS.map((method) => (
          <CastMethodOption
            key={method}
            method={method}
            isSelected={method === castMethod}
            onSelect={() => update.mutate({ castMethod: method })}
          />
        ))}
      </ListGroup>
      {update.isError && <FieldError message="Couldn’t save your choice. Check that your phone has free storage." />}
      <LineOdds method={castMethod} />
    </ScrollScreen>
  );
}
