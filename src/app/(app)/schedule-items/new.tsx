import { useLocalSearchParams } from 'expo-router';
import moment from 'moment';
import { useState } from 'react';

import { ItemEditor } from '@/components/schedule/ItemEditor';
import { createDraftItem } from '@/domains/schedule/form';

/** `date` (YYYY-MM-DD) is the item's day, and defaults to today. */
export default function NewScheduleItemScreen() {
  const { isDeadline, date } = useLocalSearchParams<{ isDeadline?: string; date?: string }>();
  const [item] = useState(() => {
    const now = Date.now();
    const day = moment(date, moment.HTML5_FMT.DATE, true);
    return createDraftItem(isDeadline === 'true', day.isValid() ? day.valueOf() : now, now);
  });
  return <ItemEditor item={item} isNew />;
}
