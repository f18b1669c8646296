import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Box } from '@/components/ui/Box';
import { Chip } from '@/components/ui/Chip';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Field } from '@/components/ui/Field';
import { showToast } from '@/core/toast';
import { changeMemberRole, getMemberName, type Member } from '@/domains/members/queries';
import { type Role, useUser } from '@/domains/session/store';

const ROLES: Role[] = ['student', 'offer_holder', 'advisor', 'staff'];

export function RoleSheet({ member, onClose }: { member: Member; onClose(): void }) {
  const { t } = useTranslation();
  const [role, setRole] = useState(member.role);
  const isChanged = role !== member.role;
  const isSelfDemotion = useUser().id === member.id && isChanged;
  const name = getMemberName(member);

  async function saveRole() {
    if (!isChanged) return;
    await changeMemberRole(member.id, role);
    showToast(t('staff.members.roleChanged', { name, role: t(`profile.roles.${role}`) }));
  }

  return (
    <ConfirmSheet
      title={name}
      message={member.displayName ? member.email : undefined}
      variant={isSelfDemotion ? 'danger' : 'primary'}
      confirmLabel={t('staff.members.saveRole')}
      isOpen
      onConfirm={saveRole}
      onClose={onClose}
    >
      <Field label={t('staff.members.role')} hint={t(`staff.members.roleHints.${role}`)}>
        <Box role="radiogroup" aria-label={t('staff.members.role')} isRow isWrapping gap="sm">
          {ROLES.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(`profile.roles.${option}`)}
              isSelected={option === role}
              onPress={() => setRole(option)}
            />
          ))}
        </Box>
      </Field>
      {isSelfDemotion && (
        <Banner
          title={t('staff.members.selfDemotion.title')}
          message={t('staff.members.selfDemotion.message')}
        />
      )}
    </ConfirmSheet>
  );
}
