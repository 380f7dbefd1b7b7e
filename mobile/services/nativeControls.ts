import type { ComponentType, ReactNode } from 'react';

export interface MenuItem {
  label: string;
  onSelect(): void;
  isDisabled?: boolean;
  isDestructive?: boolean;
}

export interface MenuProps {
  /** The trigger's accessible name. */
  label: string;
  items: MenuItem[];
  /** The trigger's appearance. It must not handle presses itself. */
  children: ReactNode;
}

export interface DateTimeInputProps {
  /** Android has no combined mode. A change keeps the part of `value` that `mode` does not edit. */
  mode: 'date' | 'time';
  label: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange(value: Date): void;
}

/** Controls that the operating system draws. */
export interface NativeControls {
  Menu: ComponentType<MenuProps>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
