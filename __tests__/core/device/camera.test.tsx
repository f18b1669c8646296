import { render, screen } from '@testing-library/react-native';
import { Camera, type PermissionResponse } from 'expo-camera';

import { camera } from '@/core/device/native/camera';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('permission %j is reported as %s', async (response, expectedStatus) => {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response as PermissionResponse);

  expect(await camera.getPermission()).toBe(expectedStatus);
});

test("a request reports the user's answer", async () => {
  const response = { granted: true } as PermissionResponse;
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(response);

  expect(await camera.requestPermission()).toBe('granted');
});

test('the scanner reads only QR codes, with the back camera', () => {
  render(<camera.QrScanner onScan={jest.fn()} onError={jest.fn()} />);

  expect(screen.root.props).toMatchObject({
    facing: 'back',
    barcodeScannerSettings: { barcodeTypes: ['qr'] },
  });
});

test("the scanner reports a code's text", () => {
  const onScan = jest.fn();
  render(<camera.QrScanner onScan={onScan} onError={jest.fn()} />);

  screen.root.props.onBarcodeScanned({ type: 'qr', data: 'shirube:ticket:1' });

  expect(onScan).toHaveBeenCalledWith('shirube:ticket:1');
});
