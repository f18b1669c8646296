import { defineSection } from '../defineSection';

export const schedule = defineSection({ en: {}, ja: {} });
