import type { AndroidSymbol, SFSymbol } from 'expo-symbols';

/** Each icon's SF Symbol and Material Symbol. */
export const ICON_SYMBOLS = {
  account: ['person.crop.circle', 'account_circle'],
  add: ['plus', 'add'],
  alert: ['exclamationmark.circle', 'error'],
  arrowRight: ['arrow.right', 'arrow_forward'],
  arrowDown: ['arrow.down', 'arrow_downward'],
  back: ['chevron.left', 'arrow_back'],
  bell: ['bell', 'notifications'],
  bellOff: ['bell.slash', 'notifications_off'],
  book: ['book', 'import_contacts'],
  chart: ['chart.bar', 'bar_chart'],
  check: ['checkmark', 'check'],
  chevronRight: ['chevron.right', 'chevron_right'],
  close: ['xmark', 'close'],
  cloud: ['icloud', 'cloud'],
  cloudDone: ['checkmark.icloud', 'cloud_done'],
  cloudOff: ['icloud.slash', 'cloud_off'],
  filter: ['line.3.horizontal.decrease', 'filter_list'],
  grid: ['square.grid.2x2', 'grid_view'],
  heart: ['heart', 'favorite'],
  insert: ['arrow.up.left', 'north_west'],
  lock: ['lock', 'lock'],
  menu: ['line.3.horizontal', 'menu'],
  more: ['ellipsis', 'more_vert'],
  note: ['square.and.pencil', 'edit'],
  phone: ['phone', 'call'],
  refresh: ['arrow.triangle.2.circlepath', 'sync'],
  search: ['magnifyingglass', 'search'],
  settings: ['gearshape', 'settings'],
} as const satisfies Record<string, [SFSymbol, AndroidSymbol]>;

export type IconName = keyof typeof ICON_SYMBOLS;
