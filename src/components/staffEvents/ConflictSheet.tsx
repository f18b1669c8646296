import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text, type TextColor } from '@/components/ui/Text';
import { type ConflictRow, listConflictRows } from '@/domains/staffEvents/conflictRows';
import type { EditConflict } from '@/domains/staffEvents/useEventEditor';

interface ConflictSheetProps {
  conflict: EditConflict;
  onSave(): void;
  onReview(): void;
  onClose(): void;
}

function FieldVersion({ label, text, color }: { label: string; text: string; color: TextColor }) {
  return (
    <Box gap="xxs">
      <Text variant="badge" color={color}>
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </Box>
  );
}

function ConflictCard({ row }: { row: ConflictRow }) {
  const { t } = useTranslation();
  const { label, baseText, remoteText, localText } = row;
  return (
    <Card>
      <Box isRow isWrapping gap="sm" justify="space-between">
        <Text variant="bodyStrong">{label}</Text>
        {localText === undefined ? (
          <Badge tone="green" label={t('staffEvents.conflict.remoteKept')} />
        ) : (
          <Badge tone="amber" label={t('staffEvents.conflict.remoteReplaced')} />
        )}
      </Box>
      {localText === undefined && (
        <FieldVersion label={t('staffEvents.conflict.base')} text={baseText} color="mutedText" />
      )}
      <FieldVersion label={t('staffEvents.conflict.remote')} text={remoteText} color="violet" />
      {localText !== undefined && (
        <FieldVersion label={t('staffEvents.conflict.local')} text={localText} color="blue" />
      )}
    </Card>
  );
}

/** Shows what another save changed, before the local edit is put on top of it. */
export function ConflictSheet({ conflict, onSave, onReview, onClose }: ConflictSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen title={t('staffEvents.conflict.title')} onClose={onClose}>
      <Text color="mutedText">{t('staffEvents.conflict.message')}</Text>
      {listConflictRows(conflict).map((row) => (
        <ConflictCard key={row.label} row={row} />
      ))}
      <SheetActions>
        <Button label={t('staffEvents.conflict.save')} onPress={onSave} />
        <Button variant="secondary" label={t('staffEvents.conflict.review')} onPress={onReview} />
      </SheetActions>
    </Sheet>
  );
}
