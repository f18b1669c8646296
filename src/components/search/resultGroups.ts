/** Describes the four kinds of search result in the one shape that a row shows. */
import { router } from 'expo-router';
import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Calendar from 'lucide-react-native/icons/calendar';
import Newspaper from 'lucide-react-native/icons/newspaper';

import { TOPIC_STYLES } from '@/components/advice/topicStyles';
import { HOST_TONES } from '@/components/events/hostTones';
import { getPlainText } from '@/components/markdown/parser';
import { INDUSTRY_STYLES } from '@/components/reports/industryStyles';
import type { Schemas } from '@/core/api/types';
import { formatDate } from '@/core/dates';
import { joinDetails } from '@/core/text';
import { getMessageDate } from '@/domains/advice/dates';
import { cacheMessage } from '@/domains/advice/queries';
import type { AdvisorMessage } from '@/domains/advice/types';
import { type Article, cacheArticle } from '@/domains/articles/queries';
import { formatEventSummary } from '@/domains/events/format';
import type { CampusEvent } from '@/domains/events/types';
import { cacheReport } from '@/domains/reports/queries';
import type { Report } from '@/domains/reports/types';
import type { Tone } from '@/tokens';

export interface SearchResult {
  id: string;
  tile: { icon: LucideIcon; tone: Tone };
  title: string;
  subtitle: string;
  /** The searched text besides the title. A function, since only visible rows parse Markdown. */
  getBody(): string;
  openDetail(): void;
}

export interface ResultGroup {
  name: keyof Schemas['SearchResults'];
  results: SearchResult[];
}

function describeEvent(event: CampusEvent): SearchResult {
  const isCancelled = event.status === 'cancelled';
  return {
    id: event.id,
    tile: isCancelled
      ? { icon: Ban, tone: 'red' }
      : { icon: Calendar, tone: HOST_TONES[event.hostBody] },
    title: event.title,
    subtitle: joinDetails(isCancelled && t('search.cancelled'), formatEventSummary(event)),
    getBody: () => event.description,
    openDetail: () => router.push(`/events/${event.id}`),
  };
}

function describeReport(report: Report): SearchResult {
  return {
    id: report.id,
    tile: INDUSTRY_STYLES[report.industry],
    title: joinDetails(t(`reports.industries.${report.industry}`), report.companyCategory),
    subtitle: t('profile.gradYearOption', { year: report.gradYear }),
    getBody: () =>
      joinDetails(report.message, ...report.steps.flatMap((step) => [step.action, step.place])),
    openDetail() {
      cacheReport(report);
      router.push(`/reports/${report.id}`);
    },
  };
}

function describeMessage(message: AdvisorMessage): SearchResult {
  return {
    id: message.id,
    tile: TOPIC_STYLES[message.topic],
    title: message.title,
    subtitle: joinDetails(
      t(`advice.topics.${message.topic}`),
      formatDate(getMessageDate(message), 'date'),
    ),
    getBody: () => getPlainText(message.body),
    openDetail() {
      cacheMessage(message);
      router.push(`/advice/${message.id}`);
    },
  };
}

function describeArticle(article: Article): SearchResult {
  return {
    id: article.id,
    tile: { icon: Newspaper, tone: HOST_TONES[article.hostBody] },
    title: article.title,
    subtitle: formatDate(article.publishedAt, 'date'),
    getBody: () => getPlainText(article.body),
    openDetail() {
      cacheArticle(article);
      router.push(`/news/${article.id}`);
    },
  };
}

/** The groups that have results, in the order of the tabs. */
export function buildResultGroups(results: Schemas['SearchResults']): ResultGroup[] {
  const groups: ResultGroup[] = [
    { name: 'events', results: results.events.map(describeEvent) },
    { name: 'reports', results: results.reports.map(describeReport) },
    { name: 'advisorMessages', results: results.advisorMessages.map(describeMessage) },
    { name: 'articles', results: results.articles.map(describeArticle) },
  ];
  return groups.filter((group) => group.results.length > 0);
}
