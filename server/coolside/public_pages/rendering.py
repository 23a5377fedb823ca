from typing import Annotated

from babel import negotiate_locale
from fastapi import Depends, Request
from fastapi.responses import HTMLResponse

from coolside.core.settings import Settings
from coolside.core.templates import render_template
from coolside.core.translations import Locale, load_catalog


async def get_page_locale(request: Request, locale: Locale | None = None) -> Locale:
    """Use the `locale` parameter, which the app passes, or else the browser's language."""
    languages = [item.strip()[:2] for item in request.headers.get("accept-language", "").split(",")]
    return locale or Locale((negotiate_locale(languages, list(Locale)) or Locale.EN).lower())


PageLocale = Annotated[Locale, Depends(get_page_locale)]


def render_page(settings: Settings, name: str, locale: Locale, **context: object) -> HTMLResponse:
    page = render_template(
        f"pages/{name}.html",
        settings=settings,
        locale=locale,
        texts=load_catalog(locale, "pages"),
        **context,
    )
    headers = {
        "Content-Security-Policy": (
            f"default-src 'none'; style-src 'unsafe-inline'; img-src {settings.public_base_url}/"
        ),
        "Referrer-Policy": "no-referrer",
    }
    return HTMLResponse(page, headers=headers)
