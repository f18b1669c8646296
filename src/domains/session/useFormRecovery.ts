import { t } from 'i18next';
import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { getChangedFields } from '@/core/edits';
import { deleteUserItem, readUserItem, writeUserItem } from '@/core/sync/userStorage';
import { showToast } from '@/core/toast';

import { useSessionStore, useUser } from './store';

function logStorageError(error: unknown): void {
  console.warn('form edit storage failed:', error);
}

/**
 * Keeps a form's changed fields on the phone while it is open, and restores them after a killed
 * process or an expired session. `formName` identifies the form and the record that it edits.
 */
export function useFormRecovery<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  formName: string,
): void {
  const userId = useUser().id;

  useEffect(() => {
    const storageName = `formEdit.${formName}.v1`;

    async function restoreChanges(): Promise<void> {
      const changes = (await readUserItem(userId, storageName)) as Partial<Values> | null;
      if (!changes || Object.keys(changes).length === 0) return;
      form.reset({ ...form.getValues(), ...changes }, { keepDefaultValues: true });
      showToast(t('common.restored'));
    }

    function storeChanges({ values }: { values: Values }): void {
      const changes = getChangedFields(form.formState.defaultValues as Partial<Values>, values);
      writeUserItem(userId, storageName, changes).catch(logStorageError);
    }

    restoreChanges().catch(logStorageError);
    const unsubscribe = form.subscribe({ formState: { values: true }, callback: storeChanges });
    return () => {
      unsubscribe();
      // With a session, the user has left the form, by saving or discarding it.
      if (useSessionStore.getState().session)
        deleteUserItem(userId, storageName).catch(logStorageError);
    };
  }, [form, formName, userId]);
}
