import { AnnouncementForm } from '@/components/roster/AnnouncementForm';
import { RosterLoader } from '@/components/roster/RosterLoader';

export default function AnnounceScreen() {
  return <RosterLoader>{(roster) => <AnnouncementForm {...roster} />}</RosterLoader>;
}
