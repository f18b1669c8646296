import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useDevice } from '@/core/dependencies';
import { joinDetails } from '@/core/text';
import { toggleItemDone } from '@/domains/schedule/actions';
import type { ItemEntry } from '@/domains/schedule/agenda';
import { size } from '@/tokens';

export function DoneCheckbox({ entry: { item, title } }: { entry: ItemEntry }) {
  const { t } = useTranslation();
  const { haptics } = useDevice();

  function toggleDone() {
    haptics.playSelection();
    void toggleItemDone(item);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={t('schedule.markDone', { title: joinDetails(title, item.company) })}
      aria-checked={item.isDone}
      onPress={toggleDone}
      style={styles.checkbox}
    >
      <Icon
        icon={item.isDone ? CircleCheck : Circle}
        color={item.isDone ? 'green' : 'mutedText'}
        size={size.icon + 2}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ checkbox: { alignItems: 'center', justifyContent: 'center' } });
