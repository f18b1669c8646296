import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDevice } from '@/core/dependencies';
import type { CameraAdapter, PermissionStatus } from '@/core/device/types';
import { queryClient } from '@/core/sync/queryClient';

const PERMISSION_QUERY_KEY = ['cameraPermission'];

/** Read again on every foreground, since the user can change it in the system settings. */
export function useCameraPermission(): UseQueryResult<PermissionStatus> {
  const { camera } = useDevice();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => camera.getPermission(),
    staleTime: 0,
  });
}

export async function requestCameraPermission(camera: CameraAdapter): Promise<void> {
  queryClient.setQueryData(PERMISSION_QUERY_KEY, await camera.requestPermission());
}
