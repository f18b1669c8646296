import { router } from 'expo-router';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { formatReportTitle } from '@/domains/reports/format';
import type { ReportContent } from '@/domains/reports/types';

/** A new report that exists only on this phone. */
export function UnsavedReportRow({ content }: { content: ReportContent }) {
  const { t } = useTranslation();
  return (
    <View>
      <SectionLabel title={t('reports.own.unsaved')} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Smartphone} tone="violet" />}
          title={formatReportTitle(content)}
          subtitle={t('reports.own.onlyOnPhone')}
          onPress={() => router.push('/my-reports/new')}
        />
      </RowGroup>
    </View>
  );
}
