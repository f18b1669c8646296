import { defineSection } from '../defineSection';

export const roster = defineSection({ en: {}, ja: {} });
