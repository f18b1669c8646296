import { t } from 'i18next';
import { useEffect, useEffectEvent, useState } from 'react';
import { type FieldValues, type UseFormReturn, useWatch } from 'react-hook-form';

import { deleteUserItem, readUserItem, writeUserItem } from '@/core/sync/userStorage';
import { showToast } from '@/core/toast';

import { useUser } from './store';

interface StoredEdit<Values, Context> {
  /** The values that the edit started from, so that a save still detects a newer version. */
  defaultValues: Values;
  values: Values;
  context: Context;
}

interface RecoveryOptions<Values extends FieldValues, Context> {
  form: UseFormReturn<Values>;
  /** Identifies the form and the record that it edits. */
  formName: string;
  hasUnsavedChanges: boolean;
  /** Other state that a save needs, such as a new record's identifier. It must be JSON. */
  context: Context;
  onRestored(context: Context): void;
}

function logStorageError(error: unknown): void {
  console.warn('form edit storage failed:', error);
}

/**
 * Keeps a form's unsaved changes on the phone, and restores them after a killed process or an
 * expired session. Returns the function to call when the user discards them.
 */
export function useFormRecovery<Values extends FieldValues, Context>(
  options: RecoveryOptions<Values, Context>,
): () => void {
  const { form, formName, hasUnsavedChanges, context, onRestored } = options;
  const userId = useUser().id;
  const storageName = `formEdit.${formName}.v1`;
  const values = useWatch({ control: form.control });
  const { defaultValues } = form.formState;
  const [phase, setPhase] = useState<'reading' | 'storing' | 'discarded'>('reading');

  const restoreEdit = useEffectEvent((edit: StoredEdit<Values, Context>) => {
    form.reset(edit.defaultValues);
    form.reset(edit.values, { keepDefaultValues: true });
    onRestored(edit.context);
    showToast(t('common.restored'));
  });

  useEffect(() => {
    readUserItem(userId, storageName)
      .then((edit) => edit && restoreEdit(edit as StoredEdit<Values, Context>))
      .catch(logStorageError)
      .finally(() => setPhase('storing'));
  }, [storageName, userId]);

  useEffect(() => {
    if (phase !== 'storing') return;
    const write = hasUnsavedChanges
      ? writeUserItem(userId, storageName, { defaultValues, values, context })
      : deleteUserItem(userId, storageName);
    write.catch(logStorageError);
  }, [context, defaultValues, hasUnsavedChanges, phase, storageName, userId, values]);

  return function discardEdit() {
    setPhase('discarded');
    deleteUserItem(userId, storageName).catch(logStorageError);
  };
}
