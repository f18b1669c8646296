import type { DateTimePickerProps } from '@/core/device/types';
import { radius, spacing, typography } from '@/tokens';
import moment from 'moment';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

export function BrowserDateTimePicker({ mode, value, label, onChange }: DateTimePickerProps) {
  function changeValue(text: string) {
    const date = mode === 'date' ? text : moment(value).format(INPUT_FORMATS.date);
    const time = mode === 'time' ? text : moment(value).format(INPUT_FORMATS.time);
    if (text) onChange(new Date(`${date}T${time}`));
  }

  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={moment(value).format(INPUT_FORMATS[mode])}
      onChange={(event) => changeValue(event.target.value)}
      style={{
        padding: spacing.lg,
        border: '1px solid',
        borderRadius: radius.tile,
        fontFamily: typography.body.fontFamily,
        fontSize: typography.lead.fontSize,
      }}
    />
  );
}
