from typing import Annotated

from fastapi import Depends, Header

from shirube.localization import Locale


async def get_page_locale(
    locale: Locale | None = None, accept_language: Annotated[str, Header()] = ""
) -> Locale:
    """The `locale` query parameter overrides the browser's first language."""
    return locale or (Locale.JA if accept_language.startswith("ja") else Locale.EN)


PageLocale = Annotated[Locale, Depends(get_page_locale)]
