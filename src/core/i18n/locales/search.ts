import { defineSection } from '../defineSection';

export const search = defineSection({ en: {}, ja: {} });
