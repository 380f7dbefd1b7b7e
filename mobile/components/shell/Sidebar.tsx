import { useDrawerStatus, type DrawerContentComponentProps } from 'expo-router/drawer';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SyncStatusLine } from '@/components/account/SyncStatusLine';
import { BrandMark } from '@/components/figure/BrandMark';
import { Icon, ThemedText, Touchable, type IconName } from '@/components/ui';
import { createThemedStyles, radius, spacing } from '@/theme';

const DESTINATIONS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: 'Diary', icon: 'book' },
  { routeName: 'new', label: 'New reading', icon: 'add' },
  { routeName: 'hexagrams', label: 'Hexagrams', icon: 'grid' },
  { routeName: 'statistics', label: 'Statistics', icon: 'chart' },
  { routeName: 'reminders', label: 'Reminders', icon: 'bell' },
  { routeName: 'settings', label: 'Settings', icon: 'settings' },
  { routeName: 'account', label: 'Account', icon: 'account' },
];

export function Sidebar({ state, navigation }: DrawerContentComponentProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const currentRouteName = state.routes[state.index].name;

  function openDestination(routeName: string): void {
    navigation.navigate(routeName);
    navigation.closeDrawer();
  }

  return (
    <View aria-hidden={!isOpen} style={[styles.sidebar, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <BrandMark width={38} />
          <View style={styles.text}>
            <ThemedText variant="title">Sixfold</ThemedText>
            <ThemedText variant="detail" color="secondaryText">
              I Ching journal
            </ThemedText>
          </View>
        </View>
        {DESTINATIONS.filter(({ routeName }) => state.routeNames.includes(routeName)).map(
          ({ routeName, label, icon }) => {
            const isCurrent = routeName === currentRouteName;
            return (
              <Touchable
                key={routeName}
                role="link"
                tabIndex={isOpen ? 0 : -1}
                accessibilityState={{ selected: isCurrent }}
                onPress={() => openDestination(routeName)}
                style={[styles.item, isCurrent && styles.currentItem]}
              >
                <Icon name={icon} />
                <ThemedText variant={isCurrent ? 'control' : 'body'} style={styles.text}>
                  {label}
                </ThemedText>
              </Touchable>
            );
          },
        )}
        <SyncStatusLine />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sidebar: { flex: 1 },
  content: { flexGrow: 1, padding: spacing.md },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.md, marginBottom: spacing.md },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 50,
    padding: spacing.md,
    borderRadius: radius.md,
  },
  currentItem: { backgroundColor: colors.fill },
  text: { flex: 1 },
}));
