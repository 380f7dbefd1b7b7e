import { useState } from 'react';
import { Pressable, Text, View } from 'react-native';
import type { DateTimeInputProps, MenuProps, NativeControls } from '@/services/nativeControls';

function FakeMenu({ label, items, children }: MenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable role="button" aria-label={label} onPress={() => setIsOpen(true)}>
        {children}
      </Pressable>
      {isOpen &&
        items.map((item) => (
          <Pressable
            key={item.label}
            role="menuitem"
            disabled={item.isDisabled}
            onPress={() => {
              setIsOpen(false);
              item.onSelect();
            }}
          >
            <Text>{item.label}</Text>
          </Pressable>
        ))}
    </>
  );
}

/** Pick a value with `fireEvent(screen.getByLabelText(label), 'change', date)`. */
function FakeDateTimeInput({ label, ...props }: DateTimeInputProps) {
  return <View accessible aria-label={label} {...props} />;
}

export const fakeControls: NativeControls = { Menu: FakeMenu, DateTimeInput: FakeDateTimeInput };
