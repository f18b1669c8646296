import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { hasErrorCode } from '@/core/api/errors';
import { hasChangedFields, rebaseEdits } from '@/core/edits';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { useFormRecovery } from '@/domains/session/useFormRecovery';

import { getMessageValues, messageFormSchema, type MessageValues } from './form';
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
  discardEdit(): void;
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
  const [newMessageId, setNewMessageId] = useState(randomUUID);
  const savedMessage = useRef<AdvisorMessage>(null);
  const [requestedStatus, setRequestedStatus] = useState<MessageStatus | null>(null);
  const [hasConflict, setHasConflict] = useState(false);
  const { submit, isSubmitting, hasUnsavedChanges, errorMessage } = useFormSubmission(form, {
    onSaved: () => savedMessage.current && onSaved(savedMessage.current),
  });
  const discardEdit = useFormRecovery({
    form,
    formName: `message.${message?.id ?? 'new'}`,
    hasUnsavedChanges,
    context: newMessageId,
    onRestored: setNewMessageId,
  });
  const { isDirty } = form.formState;

  // The form opens on a cached copy, and follows newer versions until the user types.
  useEffect(() => {
    if (message && !isDirty && message.version > (form.getValues('version') ?? 0)) {
      form.reset(getMessageValues(message));
    }
  }, [form, isDirty, message]);

  /** Resolves if an earlier attempt saved the same edits, although its response was lost. */
  async function resolveConflict(
    messageId: string,
    status: MessageStatus,
    conflictError: unknown,
  ): Promise<AdvisorMessage> {
    const latestMessage = await reloadMessage(messageId);
    const latest = getMessageValues(latestMessage);
    const rebased = rebaseEdits(form.getValues(), form.formState.defaultValues ?? {}, latest);
    const isSaved = !hasChangedFields(
      messageFormSchema.parse(latest),
      messageFormSchema.parse(rebased),
    );
    if (isSaved && latestMessage.status === status) return latestMessage;
    form.reset(latest);
    form.reset(rebased, { keepDefaultValues: true });
    setHasConflict(true);
    throw conflictError;
  }

  async function saveMessage(
    values: MessageValues,
    status: MessageStatus,
  ): Promise<AdvisorMessage> {
    if (!message) return createMessage(newMessageId, values, status);
    try {
      return await updateMessage(message.id, values, status);
    } catch (error) {
      if (!hasErrorCode(error, 'version_conflict')) throw error;
      return resolveConflict(message.id, status, error);
    }
  }

  function submitAs(status: MessageStatus): Promise<void> {
    return submit(async (values) => {
      setRequestedStatus(status);
      setHasConflict(false);
      savedMessage.current = await saveMessage(values, status);
    });
  }

  const submittingStatus = isSubmitting ? requestedStatus : null;
  return {
    form,
    submitAs,
    submittingStatus,
    hasUnsavedChanges,
    hasConflict,
    errorMessage,
    discardEdit,
  };
}
