// UTCDate must extend the real Date, so it is loaded before fake timers replace that class.
import '@date-fns/utc';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
// @shopify/flash-list 2.0.2's jestSetup.js maps FlashList to an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));
// expo-router/testing-library installs this mock, which lacks useReducedMotion and stable shared values.
jest.mock('react-native-reanimated/mock', () => {
  const { useState } = jest.requireActual('react');
  const reanimated = jest.requireActual('react-native-reanimated/mock');
  return {
    ...reanimated,
    useReducedMotion: () => false,
    useSharedValue: (value) => useState(reanimated.useSharedValue(value))[0],
  };
});

// react-native-drawer-layout triggers this deprecation warning on import, once in every screen test file.
const printWarning = console.warn;
console.warn = (...messages) => {
  if (!String(messages[0]).startsWith('InteractionManager has been deprecated')) printWarning(...messages);
};
