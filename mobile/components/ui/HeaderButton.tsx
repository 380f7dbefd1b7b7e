import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import type { MenuItem } from '@/services/nativeControls';
import { useServices } from '@/state/services';
import { createThemedStyles, maxFontScales, MIN_TOUCH_TARGET, radius, spacing } from '@/theme';
import { Icon } from './Icon';
import type { IconName } from './iconSymbols';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface HeaderIconProps {
  icon: IconName;
  label: string;
}

/** An icon on iOS; an icon with a visible label on Android. */
function HeaderIcon({ icon, label }: HeaderIconProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.target}>
      {Platform.OS === 'android' ? (
        <View style={styles.pill}>
          <Icon name={icon} size={18} />
          <ThemedText variant="option" maxFontSizeMultiplier={maxFontScales.navigationTitle}>
            {label}
          </ThemedText>
        </View>
      ) : (
        <Icon name={icon} />
      )}
    </View>
  );
}

export function HeaderButton({ icon, label, onPress }: HeaderIconProps & { onPress(): void }): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()}>
      <HeaderIcon icon={icon} label={label} />
    </Touchable>
  );
}

export function HeaderMenu({ items }: { items: MenuItem[] }): ReactElement {
  const { Menu } = useServices().controls;
  return (
    <Menu label="More" items={items}>
      <HeaderIcon icon="more" label="More" />
    </Menu>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.fill,
  },
}));
