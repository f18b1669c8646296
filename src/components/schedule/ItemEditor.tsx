import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { IconButton } from '@/components/ui/IconButton';
import { useDevice } from '@/core/dependencies';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { goBack } from '@/core/navigation';
import { requestPermissionOnce } from '@/domains/notifications/permission';
import { addItem, removeItem, updateItem } from '@/domains/schedule/actions';
import { hasItem } from '@/domains/schedule/agenda';
import {
  applyFormValues,
  getFormValues,
  itemFormSchema,
  type ItemFormValues,
} from '@/domains/schedule/form';
import { getLinkedFields, getRefusalMessage, MAX_ITEM_COUNT } from '@/domains/schedule/items';
import type { ScheduleItem } from '@/domains/schedule/types';
import { useAgenda } from '@/domains/schedule/useAgenda';

import { ItemFields } from './ItemFields';

export function ItemEditor({ item, isNew }: { item: ScheduleItem; isNew?: boolean }) {
  const { t } = useTranslation();
  const device = useDevice();
  const entries = useAgenda();
  const linkedEvent = entries.find((entry) => entry.item?.id === item.id)?.event;
  const otherEntries = entries.filter((entry) => entry.item?.id !== item.id);
  const isAtItemLimit = isNew && otherEntries.filter(hasItem).length >= MAX_ITEM_COUNT;
  const form = useForm({
    resolver: zodResolver(itemFormSchema),
    // A change that arrives from another device updates the fields that the user has not edited.
    values: getFormValues(linkedEvent ? { ...item, ...getLinkedFields(linkedEvent) } : item),
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const isDeadline = useWatch({ control: form.control, name: 'isDeadline' });
  const { submit, isSubmitting, hasUnsavedChanges, errorMessage } = useFormSubmission(form, {
    onSaved: goBack,
  });

  // Leaves after the render that lifts the prompt about unsaved changes.
  const [isDeleted, setIsDeleted] = useState(false);
  useEffect(() => {
    if (isDeleted) goBack();
  }, [isDeleted]);

  async function saveItem(values: ItemFormValues) {
    const editedItem = applyFormValues(item, values);
    await (isNew ? addItem(editedItem) : updateItem(editedItem, item));
    void requestPermissionOnce(device.notifications);
  }

  function deleteItem() {
    void removeItem(item);
    setIsDeleted(true);
  }

  return (
    <FormScreen
      title={t(`schedule.editor.${isNew ? 'new' : 'edit'}${isDeadline ? 'Deadline' : 'Plan'}`)}
      actions={
        !isNew && (
          <IconButton icon={Trash} label={t('schedule.editor.delete')} onPress={deleteItem} />
        )
      }
      hasUnsavedChanges={hasUnsavedChanges && !isDeleted}
      isSubmitting={isSubmitting}
      errorMessage={isAtItemLimit ? getRefusalMessage('schedule_item_limit_reached') : errorMessage}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={isAtItemLimit}
          isLoading={isSubmitting}
          onPress={() => submit(saveItem)}
        />
      }
    >
      <OfflineBanner message={t('schedule.sync.offlineHint')} />
      {!!item.refusalCode && (
        <Banner
          tone="red"
          title={t('schedule.sync.refused')}
          message={getRefusalMessage(item.refusalCode)}
        />
      )}
      <FormProvider {...form}>
        <ItemFields linkedEvent={linkedEvent} otherEntries={otherEntries} isNew={!!isNew} />
      </FormProvider>
    </FormScreen>
  );
}
