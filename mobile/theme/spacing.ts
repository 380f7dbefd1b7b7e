import { Platform } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 8, md: 12, lg: 16, full: 999 } as const;

export const MIN_TOUCH_TARGET = Platform.OS === 'android' ? 48 : 44;

export const opacity = { pressed: 0.6, disabled: 0.4 } as const;
