import type { FileAdapter } from '@/core/device/types';
import { useSessionStore } from '@/domains/session/store';

/** Keeps a picked or shared file from remaining on the phone for its next user. */
export function deleteFilesAtSessionEnd(files: FileAdapter): void {
  const unsubscribe = useSessionStore.subscribe(({ session }) => {
    if (session) return;
    unsubscribe();
    files.deleteTemporaryFiles();
  });
}
