import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import { Linking, StyleSheet } from 'react-native';

import type { CameraAdapter, PermissionStatus, QrScannerProps } from '../types';

function toPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function QrScanner({ onScan, onError }: QrScannerProps) {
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
