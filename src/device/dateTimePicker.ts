import type { ComponentType } from 'react';

export type DateTimeFieldProps = {
  label: string;
  mode: 'date' | 'time';
  value: number;
  timeZone: string;
  onChange(value: number): void;
};

/** A compact control that shows an instant's date or time in a zone, and opens the system's picker. */
export type DateTimePicker = { Field: ComponentType<DateTimeFieldProps> };
