import { defineSection } from '../defineSection';

export const signIn = defineSection({
  en: {
    headline: 'Your job hunt,\none step ahead',
    tagline: 'Campus-only events, what your seniors really did, and advice from the career center.',
    email: 'University e-mail',
    emailHint: "We'll send you a sign-in link. No password needed.",
    sendLink: 'Send sign-in link',
    haveCode: 'I already have a code',
    sessionExpired: {
      title: 'Please sign in again',
      message: 'Changes you made offline are kept, and sync after you do.',
    },
    checkMail: 'Check your mail',
    sentTo:
      'We sent a link and a code to {{email}}. Open the link on this phone, or enter the code.',
    code: '8-digit code',
    codeHint: 'It expires in 15 minutes.',
    codeFormat: 'Enter the 8 digits from the mail.',
    submitCode: 'Sign in',
    resend: 'Send a new mail',
    resendIn: 'Send a new mail in {{seconds}} s',
    resent: 'We sent a new mail',
    verifying: 'Signing you in…',
    backToSignIn: 'Back to sign-in',
    linkExpired: {
      title: 'This link has expired',
      message: 'A link works once, for 15 minutes. Ask for a new one.',
    },
    signOut: {
      action: 'Sign out',
      title: 'Sign out?',
      message: 'Reminders on this phone stop until you sign in again.',
      unsavedReport: 'A report has unsaved text that will be lost. Save it as a draft first.',
      unsent_one:
        "{{count}} change hasn't synced yet and will be lost. Go online first to keep it.",
      unsent_other:
        "{{count}} changes haven't synced yet and will be lost. Go online first to keep them.",
    },
    errors: {
      invalid_email: 'Enter one e-mail address.',
      domain_not_allowed: 'Use your university address, ending in @{{domain}}.',
      mail_unavailable: "We couldn't send the mail just now. Please try again in a few minutes.",
      sign_in_rate_limited:
        'Too many mails were requested. Use the latest one, or try again in an hour.',
      invalid_credential:
        'That code is wrong, expired or already used. Check it, or send a new mail.',
    },
  },
  ja: {
    headline: '就活の、\n一歩先を照らす',
    tagline: '学内限定のイベント、先輩の体験記、プロのアドバイスをひとつに。',
    email: '大学のメールアドレス',
    emailHint: 'パスワード不要。メールでログインできます。',
    sendLink: 'ログインリンクを送る',
    haveCode: '届いたコードを入力する',
    sessionExpired: {
      title: 'もう一度ログインしてください',
      message: 'オフライン中の変更は、ログイン後に送信されます。',
    },
    checkMail: 'メールを確認',
    sentTo:
      '{{email}} にリンクとコードを送りました。この端末でリンクを開くか、コードを入力してください。',
    code: '8桁のコード',
    codeHint: '有効期限は15分です。',
    codeFormat: 'メールに記載された8桁の数字を入力してください。',
    submitCode: 'ログイン',
    resend: 'メールを再送する',
    resendIn: '{{seconds}}秒後に再送できます',
    resent: 'メールを再送しました',
    verifying: 'ログインしています…',
    backToSignIn: 'ログイン画面に戻る',
    linkExpired: {
      title: 'このリンクは使えません',
      message: 'リンクは15分間、1回だけ使えます。新しいリンクを受け取ってください。',
    },
    signOut: {
      action: 'ログアウト',
      title: 'ログアウトしますか？',
      message: '再びログインするまで、この端末のリマインダーは届きません。',
      unsavedReport:
        '書きかけの体験記があり、ログアウトすると失われます。先に下書きを保存してください。',
      unsent_other:
        '未同期の変更が{{count}}件あり、ログアウトすると失われます。残すには、先にオンラインにしてください。',
    },
    errors: {
      invalid_email: 'メールアドレスを1つ、正しく入力してください。',
      domain_not_allowed: '@{{domain}} で終わる大学のアドレスを入力してください。',
      mail_unavailable: 'メールを送信できませんでした。数分後にもう一度お試しください。',
      sign_in_rate_limited:
        '送信回数の上限に達しました。最新のメールを使うか、1時間後にお試しください。',
      invalid_credential:
        'コードが違うか、期限切れまたは使用済みです。確認するか、メールを再送してください。',
    },
  },
});
