import type { FieldProps } from './Field';

export interface DateTimeFieldProps extends FieldProps {
  /** Epoch milliseconds, shown and edited in the device's time zone. */
  value: number;
  onChange: (value: number) => void;
  mode?: 'datetime' | 'time';
}
