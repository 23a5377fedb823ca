from typing import Annotated

from babel import negotiate_locale
from fastapi import Depends, Request
from fastapi.responses import HTMLResponse

from coolside.core.settings import Settings
from coolside.core.templates import render_template
from coolside.core.translations import Locale, load_catalog


async def get_browser_locale(request: Request) -> Locale:
    items = request.headers.get("accept-language", "").lower().split(",")
    return Locale(negotiate_locale([item.strip()[:2] for item in items], list(Locale)) or Locale.EN)


BrowserLocale = Annotated[Locale, Depends(get_browser_locale)]


async def get_page_locale(browser_locale: BrowserLocale, locale: Locale | None = None) -> Locale:
    """The app passes `locale`, because its language can differ from the phone's."""
    return locale or browser_locale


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
        "Cache-Control": "no-store",
        "Content-Security-Policy": (
            f"default-src 'none'; style-src 'unsafe-inline'; img-src {settings.public_base_url}/"
        ),
        "Referrer-Policy": "no-referrer",
    }
    return HTMLResponse(page, headers=headers)
