import '@/test/androidNativeModules';
import { MenuView } from '@expo/ui/community/menu';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { NativeMenu } from './NativeMenu';

function renderMenu() {
  const items = [
    { label: 'Export PDF', onSelect: jest.fn(), isDisabled: true },
    { label: 'Delete', onSelect: jest.fn(), isDestructive: true },
  ];
  render(
    <NativeMenu label="More" items={items}>
      <View />
    </NativeMenu>,
  );
  return { items, menuView: screen.UNSAFE_getByType(MenuView) };
}

test('names its trigger for screen readers', () => {
  renderMenu();

  expect(screen.getByRole('button', { name: 'More' })).toBeOnTheScreen();
});

test('marks disabled and destructive items', () => {
  const { menuView } = renderMenu();

  expect(menuView.props.actions).toMatchObject([
    { title: 'Export PDF', attributes: { disabled: true } },
    { title: 'Delete', attributes: { destructive: true } },
  ]);
});

test('calls only the selected item', () => {
  const { items, menuView } = renderMenu();

  fireEvent(menuView, 'pressAction', { nativeEvent: { event: menuView.props.actions[1].id } });

  expect(items.map((item) => item.onSelect.mock.calls.length)).toEqual([0, 1]);
});
