import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '@/core/api/errors';
import { useIsOffline } from '@/core/connectivity';
import { useDevice } from '@/core/dependencies';
import { showToast } from '@/core/toast';
import { type User, useUser } from '@/domains/session/store';

import { updateProfile } from './queries';

type Preferences = Pick<User, 'reminderTime' | 'pushEnabled'>;

interface PreferenceState extends Preferences {
  /** False while offline or while a change is being saved. */
  isEditable: boolean;
  savePreferences(changes: Partial<Preferences>): void;
}

/** A change shows at once, and reverts with a toast if it cannot be saved. */
export function usePreferences(): PreferenceState {
  const device = useDevice();
  const { reminderTime, pushEnabled } = useUser();
  const isOffline = useIsOffline();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (changes: Partial<Preferences>) => updateProfile(device, changes),
    onError: (error) => showToast(getErrorMessage(error)),
  });
  return {
    reminderTime,
    pushEnabled,
    ...(isPending && variables),
    isEditable: !isOffline && !isPending,
    savePreferences: mutate,
  };
}
