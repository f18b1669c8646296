import type { StyleProp, ViewStyle } from 'react-native';

import type { CampusEvent } from '@/domains/events/types';

export function AddToScheduleButton(_props: { event: CampusEvent; style: StyleProp<ViewStyle> }) {
  return null;
}
