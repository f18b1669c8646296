import { defineSection } from '../defineSection';

export const reports = defineSection({ en: {}, ja: {} });
