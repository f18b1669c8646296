import { defineSection } from '../defineSection';

export const attachments = defineSection({ en: {}, ja: {} });
