import { DetailScreen } from '@/components/ui/DetailScreen';
import { QueryFallback, type QueryFallbackProps } from '@/components/ui/QueryFallback';

import { OfflineBanner } from './OfflineBanner';

/** The whole screen while its query has no data. A form has a close button in place of back. */
export function FallbackScreen({ query, shape }: QueryFallbackProps) {
  return (
    <DetailScreen leadingButton={shape === 'form' ? 'close' : 'back'}>
      <OfflineBanner />
      <QueryFallback query={query} shape={shape} />
    </DetailScreen>
  );
}
