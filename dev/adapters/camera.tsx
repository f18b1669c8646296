import type { CameraAdapter, PermissionStatus, QrScannerProps } from '@/core/device/types';
import { radius, spacing, typography } from '@/tokens';
import type { KeyboardEvent } from 'react';

const PERMISSION_KEY = 'dev.cameraPermission';

/** Takes the text of a ticket from the keyboard; Enter scans it. */
function TypedTicketScanner({ onScan }: QrScannerProps) {
  function submitOnEnter({ key, currentTarget }: KeyboardEvent<HTMLInputElement>) {
    if (key !== 'Enter') return;
    onScan(currentTarget.value);
    currentTarget.value = '';
  }

  return (
    <input
      aria-label="Ticket text"
      placeholder="shirube:ticket:…"
      onKeyDown={submitOnEnter}
      style={{
        width: '40%',
        margin: 'auto',
        padding: spacing.sm,
        border: 'none',
        borderRadius: radius.badge,
        fontFamily: typography.caption.fontFamily,
      }}
    />
  );
}

export const camera: CameraAdapter = {
  getPermission: async () =>
    (localStorage.getItem(PERMISSION_KEY) as PermissionStatus | null) ?? 'granted',
  async requestPermission() {
    localStorage.setItem(PERMISSION_KEY, 'granted');
    return 'granted';
  },
  openSystemSettings: async () => localStorage.removeItem(PERMISSION_KEY),
  QrScanner: TypedTicketScanner,
};
