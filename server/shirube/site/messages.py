"""User-facing text of the account deletion page."""

from email.utils import parseaddr

from shirube.localization import Locale
from shirube.settings import Settings
from shirube.templating import render_template

ACCOUNT_DELETION_TEXT = {
    Locale.EN: {
        "title": "Delete your account",
        "introduction": "You can delete your Shirube account in the app at any time.",
        "steps": [
            "Open Shirube and tap your avatar.",
            "Open Settings.",
            "Tap Delete account and confirm.",
        ],
        "deleted_heading": "What is deleted",
        "deleted": "Your profile, favourites, schedule, notifications, unpublished reports and "
        "future reservations are deleted at once. This cannot be undone.",
        "kept_heading": "What stays",
        "kept": "Published reports and the attendance counts of past events stay, "
        "with no link to you.",
        "contact_heading": "No longer have the app?",
        "contact": "Write to us from your university address and we will delete your account.",
        "website": "Co-op career website",
        "other_locale": Locale.JA,
        "other_language": "日本語",
    },
    Locale.JA: {
        "title": "アカウントの削除",
        "introduction": "Shirube のアカウントは、いつでもアプリから削除できます。",
        "steps": [
            "Shirube を開き、自分のアイコンをタップします。",
            "「設定」を開きます。",
            "「アカウントを削除」をタップして確定します。",
        ],
        "deleted_heading": "削除されるもの",
        "deleted": "プロフィール、お気に入り、予定、お知らせ、未公開の体験記、今後の予約は"
        "すぐに削除されます。元に戻すことはできません。",
        "kept_heading": "残るもの",
        "kept": "公開済みの体験記と過去のイベントの参加人数は、あなたと結び付かない形で残ります。",
        "contact_heading": "アプリを使えない場合",
        "contact": "大学のメールアドレスから、次の宛先に削除をご依頼ください。",
        "website": "生協キャリアサイト",
        "other_locale": Locale.EN,
        "other_language": "English",
    },
}


def render_account_deletion_page(locale: Locale, settings: Settings) -> str:
    return render_template(
        "account_deletion_page.html",
        locale=locale,
        text=ACCOUNT_DELETION_TEXT[locale],
        support_email=settings.support_email or parseaddr(settings.mail_from)[1],
        website_url=str(settings.website_url),
    )
