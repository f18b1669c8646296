import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { hasErrorCode } from '@/core/api/errors';
import { getChangedFields } from '@/core/edits';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { useCampusConfig } from '@/domains/campus/queries';
import { fetchEvent } from '@/domains/events/queries';
import type { CampusEvent } from '@/domains/events/types';
import { useFormRecovery } from '@/domains/session/useFormRecovery';

import { type ConcurrentEdits, type EventFields, listChangedGroups, mergeEdits } from './fields';
import { createEventFormSchema } from './form';
import {
  convertFieldsToValues,
  convertValuesToFields,
  type EventValues,
  getEventFields,
} from './formValues';
import { type ChangePreview, createDraft, previewChanges, updateEvent } from './queries';

/** What an edit is compared with. `event` is null until the event exists on the server. */
interface EditBase {
  event: CampusEvent | null;
  fields: EventFields;
}

export interface EditConflict extends ConcurrentEdits {
  baseEvent: CampusEvent | null;
  remoteEvent: CampusEvent;
}

interface EventEditor {
  form: UseFormReturn<EventValues>;
  isSubmitting: boolean;
  hasUnsavedChanges: boolean;
  errorMessage: string | undefined;
  /** Set while a save waits for the user to confirm that students are notified. */
  preview: ChangePreview | null;
  /** Set when another save came first. */
  conflict: EditConflict | null;
  saveEvent(): void;
  confirmSave(): void;
  /** Puts the local changes on top of the remote version in the form. */
  mergeConflict(conflict: EditConflict): void;
  mergeAndSave(conflict: EditConflict): void;
  dismissPreview(): void;
  dismissConflict(): void;
  discardEdit(): void;
}

export function useEventEditor(
  initialBase: EditBase,
  formName: string,
  onSaved: (eventId: string) => void,
): EventEditor {
  const timeZone = useCampusConfig()?.timeZone;
  const [eventId, setEventId] = useState(() => initialBase.event?.id ?? randomUUID());
  const [currentBase, setCurrentBase] = useState(initialBase);
  const [preview, setPreview] = useState<ChangePreview | null>(null);
  const [conflict, setConflict] = useState<EditConflict | null>(null);
  // A submission also resolves when it stops at a prompt.
  const [isStored, setIsStored] = useState(false);
  const form = useForm<EventValues>({
    resolver: zodResolver(createEventFormSchema(timeZone)),
    defaultValues: convertFieldsToValues(initialBase.fields, timeZone),
  });

  const { submit, isSubmitting, errorMessage } = useFormSubmission(form, {
    onSaved: () => isStored && onSaved(eventId),
    fieldByErrorCode: { capacity_below_occupied: 'capacity' },
  });

  const hasUnsavedChanges = form.formState.isDirty && !isStored;
  const discardEdit = useFormRecovery({
    form,
    formName,
    hasUnsavedChanges,
    context: useMemo(() => ({ eventId, base: currentBase }), [currentBase, eventId]),
    onRestored(context) {
      setEventId(context.eventId);
      setCurrentBase(context.base);
    },
  });

  async function sendFields(base: EditBase, fields: EventFields, isConfirmed: boolean) {
    if (!base.event) {
      await createDraft(eventId, fields);
    } else if (listChangedGroups(base.fields, fields).length > 0) {
      const changes = { ...getChangedFields(base.fields, fields), version: base.event.version };
      if (!isConfirmed && base.event.status !== 'draft') {
        const result = await previewChanges(eventId, changes);
        if (result.notifiedCount + result.promotedCount > 0) return setPreview(result);
      }
      await updateEvent(eventId, changes);
    }
    setIsStored(true);
  }

  async function loadConflict(base: EditBase, local: EventFields) {
    const remoteEvent = await fetchEvent(eventId);
    const edits = { base: base.fields, local, remote: getEventFields(remoteEvent, timeZone) };
    // Nothing is left to save when an earlier attempt succeeded although its response was lost.
    if (listChangedGroups(edits.remote, mergeEdits(edits)).length === 0) setIsStored(true);
    else setConflict({ ...edits, baseEvent: base.event, remoteEvent });
  }

  function submitForm(base: EditBase, { isConfirmed = false } = {}) {
    setPreview(null);
    void submit(async (values) => {
      const fields = convertValuesToFields(values, timeZone);
      try {
        await sendFields(base, fields, isConfirmed);
      } catch (error) {
        if (!hasErrorCode(error, 'version_conflict')) throw error;
        await loadConflict(base, fields);
      }
    });
  }

  function mergeConflict(edits: EditConflict): EditBase {
    const base = { event: edits.remoteEvent, fields: edits.remote };
    setCurrentBase(base);
    form.reset(convertFieldsToValues(edits.remote, timeZone));
    form.reset(convertFieldsToValues(mergeEdits(edits), timeZone), { keepDefaultValues: true });
    setConflict(null);
    return base;
  }

  return {
    form,
    isSubmitting,
    hasUnsavedChanges,
    errorMessage,
    preview,
    conflict,
    saveEvent: () => submitForm(currentBase),
    confirmSave: () => submitForm(currentBase, { isConfirmed: true }),
    mergeConflict,
    mergeAndSave: (edits) => submitForm(mergeConflict(edits)),
    dismissPreview: () => setPreview(null),
    dismissConflict: () => setConflict(null),
    discardEdit,
  };
}
