import { defineSection } from '../defineSection';

export const advice = defineSection({ en: {}, ja: {} });
