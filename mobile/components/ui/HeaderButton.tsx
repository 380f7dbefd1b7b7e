import type { ReactElement } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import type { MenuItem } from '@/services/nativeControls';
import { useServices } from '@/state/services';
import {
  createThemedStyles,
  MAX_HEADER_FONT_SCALE,
  MIN_TOUCH_TARGET,
  radius,
  spacing,
  useIsNarrowLayout,
} from '@/theme';
import { Icon } from './Icon';
import type { IconName } from './iconSymbols';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const PILL_ICON_SIZE = 18;
const PILL_PADDING = 10;
/** Fits "Menu", the widest label, at the default text size. */
const PILL_LABEL_WIDTH = 36;

/** Returns the width to reserve for one header button. */
export function useHeaderButtonWidth(): number {
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowLayout();
  if (Platform.OS !== 'android') return MIN_TOUCH_TARGET;
  const contentWidth = PILL_LABEL_WIDTH + (isNarrow ? 0 : PILL_ICON_SIZE + spacing.sm);
  return contentWidth * Math.min(fontScale, MAX_HEADER_FONT_SCALE) + 2 * PILL_PADDING;
}

interface HeaderIconProps {
  icon: IconName;
  label: string;
}

/** An icon on iOS; a labelled pill on Android, which omits its icon when the title needs the width. */
function HeaderIcon({ icon, label }: HeaderIconProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const minWidth = useHeaderButtonWidth();
  return (
    <View style={styles.target}>
      {Platform.OS === 'android' ? (
        <View style={[styles.pill, { minWidth }]}>
          {!isNarrow && <Icon name={icon} size={PILL_ICON_SIZE} />}
          <ThemedText variant="navigationButton">{label}</ThemedText>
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
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: PILL_PADDING,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.fill,
  },
}));
