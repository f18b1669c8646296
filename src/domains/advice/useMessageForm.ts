import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { hasErrorCode } from '@/core/api/errors';
import { useFormSubmission } from '@/core/forms/useFormSubmission';

import { getMessageValues, messageFormSchema, type MessageValues, rebaseEdits } from './form';
import { createMessage, reloadMessage, updateMessage } from './mutations';
import type { AdvisorMessage, MessageStatus } from './types';

interface MessageForm {
  form: UseFormReturn<MessageValues>;
  submitAs(status: MessageStatus): Promise<void>;
  /** The status that the running submission saves, or null if none is running. */
  submittingStatus: MessageStatus | null;
  hasUnsavedChanges: boolean;
  /** The last submission was refused because another user had saved first. */
  hasConflict: boolean;
  errorMessage: string | undefined;
}

/** `message` is the latest known state of the edited message, or undefined for a new one. */
export function useMessageForm(
  message: AdvisorMessage | undefined,
  onSaved: (savedMessage: AdvisorMessage) => void,
): MessageForm {
  const form = useForm<MessageValues>({
    resolver: zodResolver(messageFormSchema),
    defaultValues: message ? getMessageValues(message) : { title: '', body: '' },
  });
  const [newMessageId] = useState(randomUUID);
  const savedMessage = useRef<AdvisorMessage>(null);
  const [requestedStatus, setRequestedStatus] = useState<MessageStatus | null>(null);
  const [hasConflict, setHasConflict] = useState(false);
  const { submit, isSubmitting, hasUnsavedChanges, errorMessage } = useFormSubmission(form, {
    onSaved: () => savedMessage.current && onSaved(savedMessage.current),
  });
  const { isDirty } = form.formState;

  // The form opens on a cached copy, and follows newer versions until the user types.
  useEffect(() => {
    if (message && !isDirty && message.version > (form.getValues('version') ?? 0)) {
      form.reset(getMessageValues(message));
    }
  }, [form, isDirty, message]);

  async function rebaseOnLatestVersion(messageId: string): Promise<void> {
    const latest = getMessageValues(await reloadMessage(messageId));
    const rebased = rebaseEdits(form.getValues(), form.formState.defaultValues ?? {}, latest);
    form.reset(latest);
    form.reset(rebased, { keepDefaultValues: true });
    setHasConflict(true);
  }

  function submitAs(status: MessageStatus): Promise<void> {
    return submit(async (values) => {
      setRequestedStatus(status);
      setHasConflict(false);
      try {
        savedMessage.current = message
          ? await updateMessage(message.id, values, status)
          : await createMessage(newMessageId, values, status);
      } catch (error) {
        if (message && hasErrorCode(error, 'version_conflict')) {
          await rebaseOnLatestVersion(message.id);
        }
        throw error;
      }
    });
  }

  const submittingStatus = isSubmitting ? requestedStatus : null;
  return { form, submitAs, submittingStatus, hasUnsavedChanges, hasConflict, errorMessage };
}
