import { defineSection } from '../defineSection';

export const staff = defineSection({ en: {}, ja: {} });
