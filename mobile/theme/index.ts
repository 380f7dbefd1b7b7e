export * from './colors';
export { useHeatmapColors } from './heatmapColors';
export * from './motion';
export * from './spacing';
export * from './ThemeContext';
export * from './typography';
