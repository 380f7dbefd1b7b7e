export const lightColors = {
  background: '#F5F1E8',
  card: '#FFFDF8',
  fill: '#EAE4D6',
  divider: '#E0D9C8',
  outline: '#857D6E',
  text: '#211E1A',
  secondaryText: '#625B50',
  figure: '#211E1A',
  primary: '#211E1A',
  onPrimary: '#FFFDF8',
  accent: '#B03A22',
  accentFill: '#F8E6DE',
  chart: '#8F826A',
  scrim: 'rgba(23, 22, 20, 0.45)',
  selection: 'rgba(176, 58, 34, 0.25)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#171614',
  card: '#242220',
  fill: '#33302C',
  divider: '#393530',
  outline: '#8A8274',
  text: '#F1EBDD',
  secondaryText: '#B3AB9B',
  figure: '#E6D3A3',
  primary: '#E6D3A3',
  onPrimary: '#1B1915',
  accent: '#F2876B',
  accentFill: '#3B2721',
  chart: '#8F8465',
  scrim: 'rgba(0, 0, 0, 0.6)',
  selection: 'rgba(242, 135, 107, 0.35)',
};

/** The coins are the same bronze in both themes. */
export const bronzeColors = {
  highlight: '#E2C07A',
  shade: '#A97B34',
  engraving: '#54380F',
  shadow: 'rgba(40, 26, 6, 0.28)',
};
