export * from './colors';
export * from './motion';
export * from './spacing';
export * from './ThemeContext';
export * from './typography';
