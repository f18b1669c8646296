import { defineSection } from '../defineSection';

export const staffEvents = defineSection({ en: {}, ja: {} });
