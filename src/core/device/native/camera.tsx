import { Camera, CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { Linking, StyleSheet } from 'react-native';

import type { CameraAdapter, QrScannerProps } from '../types';
import { toPermissionStatus } from './permissionStatus';

function QrScanner({ onScan, onError }: QrScannerProps) {
  // Scanning needs no touch, so the screen would lock in the middle of a queue.
  useKeepAwake();
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: CameraAdapter = {
  getPermission: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Camera.requestCameraPermissionsAsync()),
  openSystemSettings: () => Linking.openSettings(),
  QrScanner,
};
