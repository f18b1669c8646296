import { t } from 'i18next';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type FieldValues, get, type Path, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { ApiError, findCodeMessage, getErrorMessage } from '@/core/api/errors';
import { useErrorMessage } from '@/core/api/useErrorMessage';

export interface FormSubmission<Output> {
  /** Validates the form, then calls `save`. A call during another submission is ignored. */
  submit(save: (values: Output) => Promise<unknown>): Promise<void>;
  isSubmitting: boolean;
  hasUnsavedChanges: boolean;
  /** A failure that belongs to no single field. */
  errorMessage: string | undefined;
}

interface SubmissionOptions<Input extends FieldValues> {
  /** Runs once `hasUnsavedChanges` is false, so it can navigate without a prompt. */
  onSaved?(): void;
  /** Refusals other than 422 that belong under a field. */
  fieldByErrorCode?: Record<string, Path<Input>>;
}

function listFieldErrors(error: ApiError, fieldByErrorCode: Record<string, string> = {}) {
  const mappedField = fieldByErrorCode[error.code];
  if (mappedField) return [{ field: mappedField, message: getErrorMessage(error) }];
  return error.fieldErrors.map(({ field, code }) => ({
    field,
    message: findCodeMessage(code) ?? t('common.validation.invalid'),
  }));
}

export function useFormSubmission<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  { onSaved, fieldByErrorCode }: SubmissionOptions<Input> = {},
): FormSubmission<Output> {
  const [isSaved, setIsSaved] = useState(false);
  const [formError, setFormError] = useState<unknown>();
  const errorMessage = useErrorMessage(formError);
  // A ref, because a double tap arrives before the next render.
  const isRunning = useRef(false);
  const { isDirty, isSubmitting } = form.formState;

  const notifySaved = useEffectEvent(() => onSaved?.());
  useEffect(() => {
    if (isSaved) notifySaved();
  }, [isSaved]);

  function showError(error: unknown): void {
    const fieldErrors = error instanceof ApiError ? listFieldErrors(error, fieldByErrorCode) : [];
    const visibleErrors = fieldErrors.filter(
      ({ field }) => get(form.getValues(), field) !== undefined,
    );
    for (const { field, message } of visibleErrors) {
      form.setError(field as Path<Input>, { message }, { shouldFocus: true });
    }
    if (visibleErrors.length === 0) setFormError(error);
  }

  async function submit(save: (values: Output) => Promise<unknown>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsSaved(false);
    setFormError(undefined);
    await form.handleSubmit((values) => {
      // Text typed during the save would be in no request, and the keyboard could cover its result.
      Keyboard.dismiss();
      return save(values).then(() => setIsSaved(true), showError);
    })();
    isRunning.current = false;
  }

  return { submit, isSubmitting, hasUnsavedChanges: isDirty && !isSaved, errorMessage };
}
