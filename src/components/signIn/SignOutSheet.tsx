import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useDevice } from '@/core/dependencies';
import { useChangeQueue } from '@/core/sync/changeQueue';
import { useHasLocalEdits } from '@/domains/reports/localEdits';
import { signOut } from '@/domains/session/lifecycle';

export function SignOutSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }) {
  const { t } = useTranslation();
  const device = useDevice();
  const unsentCount = useChangeQueue((queue) => queue.changes.length);
  const hasReportEdits = useHasLocalEdits(isOpen);
  return (
    <ConfirmSheet
      title={t('signIn.signOut.title')}
      message={t('signIn.signOut.message')}
      confirmLabel={t('signIn.signOut.action')}
      isOpen={isOpen}
      onConfirm={() => signOut(device)}
      onClose={onClose}
    >
      {unsentCount > 0 && <Banner title={t('signIn.signOut.unsent', { count: unsentCount })} />}
      {hasReportEdits && <Banner title={t('signIn.signOut.unsavedReport')} />}
    </ConfirmSheet>
  );
}
