import { Share } from 'react-native';

import type { DeviceAdapters } from '../types';
import { SiteWebView } from './SiteWebView';
import { camera } from './camera';
import { dateTimePicker } from './dateTimePicker';
import { files } from './files';
import { haptics } from './haptics';
import { notifications } from './notifications';
import { screenReader } from './screenReader';
import { secureStorage } from './secureStorage';

export const nativeAdapters: DeviceAdapters = {
  secureStorage,
  notifications,
  haptics,
  screenReader,
  camera,
  files,
  dateTimePicker,
  WebView: SiteWebView,
  async shareText(message) {
    await Share.share({ message });
  },
};
