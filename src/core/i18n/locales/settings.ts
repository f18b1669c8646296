import { defineSection } from '../defineSection';

export const settings = defineSection({ en: {}, ja: {} });
