import type { DeviceAdapters } from '@/core/device/types';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserWebView } from './BrowserWebView';
import { camera } from './camera';
import { files } from './files';
import { notifications } from './notifications';

export const browserAdapters: DeviceAdapters = {
  secureStorage: {
    getItem: async (key) => localStorage.getItem(`secure.${key}`),
    setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
    deleteItem: async (key) => localStorage.removeItem(`secure.${key}`),
  },
  notifications,
  haptics: { playSelection() {}, playResult() {} },
  // A browser announces elements with the alert and status roles by itself.
  screenReader: { announceMessage() {}, getTimeoutMs: async (defaultMs) => defaultMs },
  camera,
  files,
  dateTimePicker: { presentation: 'inline', Picker: BrowserDateTimePicker },
  WebView: BrowserWebView,
  shareText: (text) => navigator.clipboard.writeText(text),
};
