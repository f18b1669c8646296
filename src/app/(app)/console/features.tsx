import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { FeatureSwitch } from '@/components/staff/FeatureSwitch';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { FEATURES, useFlagsQuery } from '@/domains/campus/queries';

export default function FeaturesScreen() {
  const { t } = useTranslation();
  const query = useFlagsQuery();
  const flags = query.data;
  return (
    <DetailScreen title={t('staff.features.title')}>
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      <Text color="mutedText">{t('staff.features.introduction')}</Text>
      {flags ? (
        <RowGroup>
          {FEATURES.map((feature) => (
            <FeatureSwitch key={feature} feature={feature} isEnabled={flags[feature]} />
          ))}
        </RowGroup>
      ) : (
        <QueryFallback query={query} shape="list" />
      )}
    </DetailScreen>
  );
}
