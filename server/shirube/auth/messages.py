"""User-facing text of the sign-in mail and the link page."""

from urllib.parse import urlencode

from shirube.localization import Locale
from shirube.mail.mailer import Mail
from shirube.templating import render_template

SIGN_IN_TEXT = {
    Locale.EN: {
        "title": "Sign in to Shirube",
        "link_prompt": "Open this link on the phone that has Shirube installed.",
        "button": "Open Shirube",
        "code_prompt": "Or enter this code in the app:",
        "expiry": "The link and the code work once and expire in 15 minutes. "
        "If you did not ask to sign in, you can ignore this mail.",
        "page_prompt": "Tap the button on the phone that has Shirube installed.",
        "page_hint": "On another device? Enter the 8-digit code from the mail in the app.",
        "website": "Co-op career website",
    },
    Locale.JA: {
        "title": "Shirube にログイン",
        "link_prompt": "Shirube が入っているスマートフォンで、次のリンクを開いてください。",
        "button": "Shirube を開く",
        "code_prompt": "または、アプリに次のコードを入力してください。",
        "expiry": "リンクとコードは15分間、1回だけ使えます。"
        "心当たりがない場合は、このメールを破棄してください。",
        "page_prompt": "Shirube が入っているスマートフォンで、ボタンをタップしてください。",
        "page_hint": "別の端末で開いた場合は、メールの8桁のコードをアプリに入力してください。",
        "website": "生協キャリアサイト",
    },
}


def build_sign_in_mail(recipient: str, locale: Locale, link: str, code: str) -> Mail:
    variables = {"locale": locale, "text": SIGN_IN_TEXT[locale], "link": link, "code": code}
    return Mail(
        recipient=recipient,
        subject=SIGN_IN_TEXT[locale]["title"],
        text=render_template("sign_in_mail.txt", **variables),
        html=render_template("sign_in_mail.html", **variables),
    )


def render_link_page(locale: Locale, token: str, website_url: str) -> str:
    return render_template(
        "sign_in_page.html",
        locale=locale,
        text=SIGN_IN_TEXT[locale],
        app_link=f"shirube://sign-in/verify?{urlencode({'token': token})}",
        website_url=website_url,
    )
