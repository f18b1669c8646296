import { useLocalSearchParams } from 'expo-router';
import moment from 'moment';
import { useState } from 'react';

import { ItemEditor } from '@/components/schedule/ItemEditor';
import { ISO_DATE_FORMAT } from '@/core/dates';
import { createDraftItem } from '@/domains/schedule/form';

/** `date` (YYYY-MM-DD) is the item's day, and defaults to today. */
export default function NewScheduleItemScreen() {
  const { isDeadline, date } = useLocalSearchParams<{ isDeadline?: string; date?: string }>();
  const [item] = useState(() => {
    const now = Date.now();
    const day = moment(date, ISO_DATE_FORMAT, true);
    return createDraftItem(isDeadline === 'true', day.isValid() ? day.valueOf() : now, now);
  });
  return <ItemEditor item={item} isNew />;
}
