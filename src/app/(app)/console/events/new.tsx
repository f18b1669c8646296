import { router, useLocalSearchParams } from 'expo-router';

import { FallbackScreen } from '@/components/shell/FallbackScreen';
import { EventForm } from '@/components/staffEvents/EventForm';
import { useNow } from '@/core/clock';
import { useCampusConfig } from '@/domains/campus/queries';
import {
  buildBlankFields,
  buildDuplicateFields,
  getEventFields,
} from '@/domains/staffEvents/formValues';
import { useConsoleEvent } from '@/domains/staffEvents/queries';

function openDraft(eventId: string) {
  router.replace(`/console/events/${eventId}`);
}

function DuplicateEventForm({ originalId, now }: { originalId: string; now: number }) {
  const timeZone = useCampusConfig()?.timeZone;
  const query = useConsoleEvent(originalId);
  if (!query.data) return <FallbackScreen query={query} shape="form" />;
  return (
    <EventForm
      event={null}
      initialFields={buildDuplicateFields(getEventFields(query.data, timeZone), now)}
      originalId={originalId}
      onSaved={openDraft}
    />
  );
}

/** With `copyOf`, the form starts from that event. */
export default function NewEventScreen() {
  const { copyOf } = useLocalSearchParams<{ copyOf?: string }>();
  const now = useNow();
  if (copyOf) return <DuplicateEventForm originalId={copyOf} now={now} />;
  return <EventForm event={null} initialFields={buildBlankFields(now)} onSaved={openDraft} />;
}
