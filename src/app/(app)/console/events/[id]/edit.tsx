import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/shell/FallbackScreen';
import { EventForm } from '@/components/staffEvents/EventForm';
import { goBack } from '@/core/navigation';
import { showToast } from '@/core/toast';
import { useCampusConfig } from '@/domains/campus/queries';
import { getEventFields } from '@/domains/staffEvents/formValues';
import { useConsoleEvent } from '@/domains/staffEvents/queries';

/** The form and its text stay if the event is deleted meanwhile; saving then says so. */
export default function EditEventScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useConsoleEvent(id);
  const event = query.data;
  const timeZone = useCampusConfig()?.timeZone;

  function closeForm() {
    showToast(t('staffEvents.form.saved'));
    goBack();
  }

  if (!event) return <FallbackScreen query={query} shape="form" />;
  return (
    <EventForm event={event} initialFields={getEventFields(event, timeZone)} onSaved={closeForm} />
  );
}
