import { defineSection } from '../defineSection';

export const articles = defineSection({ en: {}, ja: {} });
