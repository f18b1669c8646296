import Archive from 'lucide-react-native/icons/archive';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Route from 'lucide-react-native/icons/route';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TicketX from 'lucide-react-native/icons/ticket-x';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { hasConsoleAccess, type Role } from '@/domains/session/store';
import type { Tone } from '@/tokens';

const ICON_BY_EFFECT = {
  personalData: UserX,
  upcomingReservations: TicketX,
  sessions: Smartphone,
  pastReservations: Archive,
  publishedReports: Route,
  consoleContent: Megaphone,
};

function EffectRow({ effect, tone }: { effect: keyof typeof ICON_BY_EFFECT; tone?: Tone }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t(`settings.deletion.effects.${effect}.title`)}
      subtitle={t(`settings.deletion.effects.${effect}.message`)}
      leading={<IconTile icon={ICON_BY_EFFECT[effect]} tone={tone} />}
    />
  );
}

export function DeletionEffects({ role }: { role: Role }) {
  const { t } = useTranslation();
  return (
    <View>
      <SectionLabel title={t('settings.deletion.deleted')} />
      <RowGroup>
        <EffectRow effect="personalData" tone="red" />
        <EffectRow effect="upcomingReservations" tone="red" />
        <EffectRow effect="sessions" tone="red" />
      </RowGroup>
      <SectionLabel title={t('settings.deletion.kept')} />
      <RowGroup>
        <EffectRow effect="pastReservations" />
        <EffectRow effect="publishedReports" />
        {hasConsoleAccess(role) && <EffectRow effect="consoleContent" />}
      </RowGroup>
    </View>
  );
}
