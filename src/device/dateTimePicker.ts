import type { ComponentType } from 'react';

export type DateTimeFieldProps = {
  label: string;
  mode: 'date' | 'time';
  value: number;
  /** The value in words, for a system that draws no control of its own. */
  text: string;
  timeZone: string;
  onChange(value: number): void;
};

export type DateTimePicker = {
  /** A compact control that shows an instant's date or time in a zone, and opens the system's picker. */
  Field: ComponentType<DateTimeFieldProps>;
  /** The day that the user's weeks start on. Sunday is 0. */
  firstWeekday(): number;
};
