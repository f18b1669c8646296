import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChipField } from '@/components/ui/ChipField';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchField } from '@/components/ui/SwitchField';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { FIELD_LIMITS } from '@/core/api/generated/fieldLimits';
import { HOST_BODIES } from '@/domains/events/types';
import { spacing } from '@/tokens';

import { ReservationFields } from './ReservationFields';
import { TimeFields } from './TimeFields';

const limits = FIELD_LIMITS.EventUpdate;

function SectionHeading({ title }: { title: string }) {
  return (
    <Text role="heading" variant="heading" style={styles.heading}>
      {title}
    </Text>
  );
}

function UrlField({ name }: { name: 'onlineUrl' | 'sourceUrl' }) {
  const { t } = useTranslation();
  return (
    <TextField
      name={name}
      label={t(`staffEvents.fields.${name}`)}
      placeholder="https://"
      isOptional
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function EventFormFields({ occupiedCount }: { occupiedCount: number }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        name="title"
        label={t('staffEvents.fields.title')}
        characterLimit={limits.title.maxLength}
      />
      <ChipField
        name="hostBody"
        label={t('staffEvents.fields.hostBody')}
        options={HOST_BODIES.map((value) => ({ value, label: t(`events.hosts.${value}`) }))}
      />

      <SectionHeading title={t('staffEvents.form.sections.timeAndVenue')} />
      <TimeFields />
      <TextField
        name="venue"
        label={t('staffEvents.fields.venue')}
        isOptional
        characterLimit={limits.venue.maxLength}
      />
      <UrlField name="onlineUrl" />

      <SectionHeading title={t('staffEvents.form.sections.reservations')} />
      <ReservationFields occupiedCount={occupiedCount} />

      <SectionHeading title={t('staffEvents.form.sections.details')} />
      <TextField
        name="description"
        label={t('staffEvents.fields.description')}
        isOptional
        multiline
        characterLimit={limits.description.maxLength}
      />
      <UrlField name="sourceUrl" />
      <RowGroup>
        <SwitchField
          name="appOnly"
          title={t('staffEvents.fields.appOnly')}
          subtitle={t('staffEvents.form.appOnlyHint')}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.sm, marginBottom: -spacing.sm } });
