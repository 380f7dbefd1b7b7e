import { useState, type ReactElement } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { ListGroup, ThemedText, Touchable } from '@/components/ui';
import type { MenuItem, MenuProps } from '@/services/nativeControls';
import { createThemedStyles, spacing } from '@/theme';

export function PreviewMenu({ label, items, children }: MenuProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function selectItem(item: MenuItem): void {
    setIsOpen(false);
    item.onSelect();
  }

  return (
    <>
      <Touchable aria-label={label} aria-expanded={isOpen} onPress={() => setIsOpen(true)}>
        {children}
      </Touchable>
      {isOpen && (
        <Modal transparent aria-label={label} onRequestClose={() => setIsOpen(false)}>
          <View role="menu" aria-label={label} tabIndex={-1} style={styles.menu}>
            <ListGroup>
              {items.map((item) => (
                <Touchable
                  key={item.label}
                  role="menuitem"
                  disabled={item.isDisabled}
                  onPress={() => selectItem(item)}
                  style={styles.item}
                >
                  <ThemedText color={item.isDestructive ? 'accent' : 'text'}>{item.label}</ThemedText>
                </Touchable>
              ))}
            </ListGroup>
          </View>
          <Pressable role="button" aria-label="Close" onPress={() => setIsOpen(false)} style={styles.scrim} />
        </Modal>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  menu: {
    position: 'absolute',
    zIndex: 1,
    top: 52,
    right: spacing.md,
    minWidth: 220,
    maxWidth: '92%',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  item: { justifyContent: 'center', paddingVertical: spacing.md },
}));
