import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FieldError, ListGroup, ListRow, Section, SegmentedControl, type SegmentOption } from '@/components/ui';
import type { Preferences } from '@/domain/preferences';
import { usePreferences, useUpdatePreferences } from '@/state/preferences';

const THEME_OPTIONS: SegmentOption<Preferences['theme']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceSection(): ReactElement {
  const { theme } = usePreferences();
  const update = useUpdatePreferences();
  return (
    <Section title="Appearance">
      <ListGroup>
        <ListRow title="Theme">
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={theme}
            onChange={(value) => update.mutate({ theme: value })}
            style={styles.themePicker}
          />
        </ListRow>
        <ListRow title="Text size" value="Follows your phone" />
      </ListGroup>
      {update.isError && <FieldError message="Couldn’t save the theme. Check that your phone has free storage." />}
    </Section>
  );
}

const styles = StyleSheet.create({ themePicker: { flexGrow: 1, minWidth: '74%' } });
