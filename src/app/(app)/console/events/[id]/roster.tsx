import { RosterActions } from '@/components/roster/RosterActions';
import { RosterFooter } from '@/components/roster/RosterFooter';
import { RosterList } from '@/components/roster/RosterList';
import { RosterLoader } from '@/components/roster/RosterLoader';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { acceptsAttendance } from '@/domains/roster/entries';

export default function RosterScreen() {
  return (
    <RosterLoader>
      {(roster, updatedAt) => {
        const hasFooter = acceptsAttendance(roster.event) && roster.entries.length > 0;
        return (
          <Screen hasBottomBar={hasFooter}>
            <TopBar actions={<RosterActions eventId={roster.event.id} />} />
            <RosterList roster={roster} updatedAt={updatedAt} />
            {hasFooter && <RosterFooter {...roster} />}
          </Screen>
        );
      }}
    </RosterLoader>
  );
}
