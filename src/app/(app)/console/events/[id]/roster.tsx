import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';

import { RosterActions } from '@/components/roster/RosterActions';
import { RosterList } from '@/components/roster/RosterList';
import { RosterLoader } from '@/components/roster/RosterLoader';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { acceptsAttendance } from '@/domains/roster/entries';

export default function RosterScreen() {
  const { t } = useTranslation();
  return (
    <RosterLoader>
      {(roster) => {
        const hasFooter = acceptsAttendance(roster.event) && roster.entries.length > 0;
        return (
          <Screen hasBottomBar={hasFooter}>
            <TopBar actions={<RosterActions eventId={roster.event.id} />} />
            <RosterList roster={roster} />
            {hasFooter && (
              <Footer>
                <Button
                  icon={ScanLine}
                  label={t('roster.scan.title')}
                  onPress={() => router.push(`/console/events/${roster.event.id}/scan`)}
                />
              </Footer>
            )}
          </Screen>
        );
      }}
    </RosterLoader>
  );
}
