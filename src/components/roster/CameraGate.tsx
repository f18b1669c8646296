import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useDevice } from '@/core/dependencies';
import { requestCameraPermission, useCameraPermission } from '@/domains/roster/cameraPermission';

/** Renders its children while the camera is usable, and otherwise says how to make it so. */
export function CameraGate({ children }: { children(onCameraError: () => void): ReactNode }) {
  const { t } = useTranslation();
  const { camera } = useDevice();
  const permissionQuery = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);
  const permission = permissionQuery.data;

  if (!permission) return <QueryFallback query={permissionQuery} shape="cards" />;
  const state = hasFailed ? 'failed' : permission;
  if (state === 'granted') return children(() => setHasFailed(true));

  const actions = {
    undetermined: () => requestCameraPermission(camera),
    denied: camera.openSystemSettings,
    failed: () => setHasFailed(false),
  };
  return (
    <EmptyState
      icon={state === 'undetermined' ? Camera : CameraOff}
      tone={state === 'undetermined' ? 'blue' : 'amber'}
      title={t(`roster.camera.${state}.title`)}
      message={t(`roster.camera.${state}.message`)}
      action={{ label: t(`roster.camera.${state}.action`), onPress: actions[state] }}
    />
  );
}
