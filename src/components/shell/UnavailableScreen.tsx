import { DetailScreen } from '@/components/ui/DetailScreen';
import { UnavailableState } from '@/components/ui/UnavailableState';

/** The whole screen for content that has been removed or disabled. */
export function UnavailableScreen({ reason }: { reason: string }) {
  return (
    <DetailScreen>
      <UnavailableState reason={reason} />
    </DetailScreen>
  );
}
