import { Image, type ImageProps } from 'expo-image';
import { useMemo } from 'react';

import { getAuthorizationHeader } from '@/core/api/httpClient';
import { useDependencies } from '@/core/dependencies';

interface AttachmentImageProps extends Omit<ImageProps, 'source' | 'cachePolicy'> {
  /** The attachment's API path. */
  path: string;
}

/** Never cached: the image cache is keyed by URL alone, and would serve the phone's next user. */
export function AttachmentImage({ path, ...imageProps }: AttachmentImageProps) {
  const { apiUrl } = useDependencies().environment;
  const authorization = getAuthorizationHeader() ?? '';
  const source = useMemo(
    () => ({ uri: apiUrl + path, headers: { Authorization: authorization } }),
    [apiUrl, authorization, path],
  );
  return <Image source={source} cachePolicy="none" {...imageProps} />;
}
