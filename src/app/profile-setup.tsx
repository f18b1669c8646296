import { ProfileSetupForm } from '@/components/profile/ProfileSetupForm';
import { useSessionStore } from '@/domains/session/store';

export default function ProfileSetupScreen() {
  const user = useSessionStore((state) => state.session?.user);
  return user && <ProfileSetupForm user={user} />;
}
