import Signpost from 'lucide-react-native/icons/signpost';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '@/components/shell/MessageScreen';
import { goToStart } from '@/core/navigation';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon={Signpost}
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
      action={{ label: t('common.notFound.action'), onPress: goToStart }}
    />
  );
}
