import { advice } from './locales/advice';
import { articles } from './locales/articles';
import { attachments } from './locales/attachments';
import { common } from './locales/common';
import { events } from './locales/events';
import { notifications } from './locales/notifications';
import { profile } from './locales/profile';
import { reports } from './locales/reports';
import { reservations } from './locales/reservations';
import { roster } from './locales/roster';
import { schedule } from './locales/schedule';
import { search } from './locales/search';
import { settings } from './locales/settings';
import { signIn } from './locales/signIn';
import { staff } from './locales/staff';
import { staffEvents } from './locales/staffEvents';

const sections = {
  common,
  signIn,
  profile,
  events,
  reservations,
  notifications,
  schedule,
  settings,
  reports,
  advice,
  articles,
  search,
  staff,
  staffEvents,
  roster,
  attachments,
};

type Sections = typeof sections;

function selectLanguage<Language extends 'en' | 'ja'>(language: Language) {
  const entries = Object.entries(sections).map(([name, section]) => [name, section[language]]);
  return Object.fromEntries(entries) as { [Name in keyof Sections]: Sections[Name][Language] };
}

export const resources = { en: selectLanguage('en'), ja: selectLanguage('ja') };
