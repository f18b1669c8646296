import { router } from 'expo-router';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Globe from 'lucide-react-native/icons/globe';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import {
  type LanguagePreference,
  setLanguagePreference,
  useLanguagePreference,
} from '@/core/i18n/language';
import { showToast } from '@/core/toast';
import { useCalendarSubscription } from '@/domains/calendar/queries';
import { useFlags } from '@/domains/campus/queries';

const LANGUAGE_PREFERENCES: LanguagePreference[] = ['system', 'ja', 'en'];

export function GeneralSection() {
  const { t } = useTranslation();
  const languagePreference = useLanguagePreference();
  const [isPickingLanguage, setIsPickingLanguage] = useState(false);
  const isSubscribed = !!useCalendarSubscription().data?.url;
  // An existing address must stay revocable while the schedule is disabled.
  const hasCalendarRow = useFlags().schedule || isSubscribed;

  function changeLanguage(preference: LanguagePreference) {
    setLanguagePreference(preference).catch(() => showToast(t('settings.language.notSaved')));
  }

  return (
    <>
      <SectionLabel title={t('settings.sections.general')} />
      <RowGroup>
        <ListRow
          title={t('settings.language.title')}
          subtitle={t(`settings.language.options.${languagePreference}`)}
          leading={<IconTile icon={Languages} tone="cyan" />}
          onPress={() => setIsPickingLanguage(true)}
        />
        {hasCalendarRow && (
          <ListRow
            title={t('settings.calendar.title')}
            subtitle={t(isSubscribed ? 'settings.calendar.active' : 'settings.calendar.hint')}
            leading={<IconTile icon={CalendarSync} tone="violet" />}
            onPress={() => router.push('/settings/calendar')}
          />
        )}
        <ListRow
          title={t('common.website.title')}
          leading={<IconTile icon={Globe} tone="green" />}
          onPress={() => router.push('/website')}
        />
      </RowGroup>
      <OptionSheet
        title={t('settings.language.title')}
        options={LANGUAGE_PREFERENCES.map((value) => ({
          value,
          label: t(`settings.language.options.${value}`),
        }))}
        value={languagePreference}
        onChange={changeLanguage}
        isOpen={isPickingLanguage}
        onClose={() => setIsPickingLanguage(false)}
      />
    </>
  );
}
