import { defineSection } from '../defineSection';

export const attachments = defineSection({
  en: {
    title: 'Flyers',
    add: 'Add a flyer',
    uploading: 'Uploading…',
    limits: 'JPEG, PNG, WebP or PDF, up to {{size}} each.',
    needsConnection: 'Changing flyers needs a connection.',
    tooLarge: 'This file is too large. The limit is {{size}}.',
    interrupted: 'The connection dropped. Please add the file again.',
    open: 'Open {{name}}',
    kilobytes: '{{value}} KB',
    megabytes: '{{value}} MB',
    delete: {
      action: 'Delete {{name}}',
      title: 'Delete this flyer?',
      message: 'Students will no longer see {{name}}.',
      confirm: 'Delete',
    },
    errors: {
      attachment_type_unsupported: 'Choose a JPEG, PNG or WebP image, or a PDF.',
      attachment_limit_reached: 'You can add up to {{maxAttachmentCount}} flyers.',
      attachment_not_found: 'This flyer has been removed.',
    },
  },
  ja: {
    title: 'チラシ・資料',
    add: 'ファイルを追加',
    uploading: 'アップロード中…',
    limits: 'JPEG・PNG・WebP・PDF（1件{{size}}まで）',
    needsConnection: 'ファイルの変更には通信が必要です。',
    tooLarge: 'ファイルが大きすぎます。上限は{{size}}です。',
    interrupted: '通信が途切れました。もう一度追加してください。',
    open: '{{name}}を開く',
    kilobytes: '{{value}}KB',
    megabytes: '{{value}}MB',
    delete: {
      action: '{{name}}を削除',
      title: 'このファイルを削除しますか？',
      message: '「{{name}}」は学生に表示されなくなります。',
      confirm: '削除する',
    },
    errors: {
      attachment_type_unsupported: 'JPEG・PNG・WebP・PDFのみ追加できます。',
      attachment_limit_reached: '追加できるファイルは{{maxAttachmentCount}}件までです。',
      attachment_not_found: 'このファイルは削除されました。',
    },
  },
});
