import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { DateTimePickerAdapter, DateTimePickerProps } from '../types';

function AndroidPicker({ mode, value, onChange, onDismiss }: DateTimePickerProps) {
  // The declarative component resets the open dialog on every render of its parent.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      onValueChange: (_event, date) => onChange(date),
      onDismiss,
      onError: onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    // The dialog belongs to the activity, so it would outlive its screen.
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosPicker({ mode, value, label, onChange }: DateTimePickerProps) {
  const { i18n } = useTranslation();
  return (
    <NativePicker
      mode={mode}
      value={value}
      aria-label={label}
      display={mode === 'date' ? 'inline' : 'spinner'}
      // en-GB gives the 24-hour clock that the rest of the app shows.
      locale={i18n.language === 'ja' ? 'ja-JP' : 'en-GB'}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

export const dateTimePicker: DateTimePickerAdapter =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidPicker }
    : { presentation: 'inline', Picker: IosPicker };
