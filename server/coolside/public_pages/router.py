from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import HTMLResponse

from coolside.core.dependencies import AppSettings, DatabaseSession
from coolside.core.signed_urls import SignatureQuery
from coolside.payments.dependencies import AppGateway
from coolside.public_pages.payment_result import render_payment_result
from coolside.public_pages.receipt import render_receipt
from coolside.public_pages.rendering import BrowserLocale, PageLocale, render_page

router = APIRouter(tags=["public-pages"], default_response_class=HTMLResponse)


@router.get("/help")
async def render_help_page(locale: PageLocale, settings: AppSettings) -> HTMLResponse:
    return render_page(settings, "help", locale)


@router.get("/privacy")
async def render_privacy_page(locale: PageLocale, settings: AppSettings) -> HTMLResponse:
    return render_page(settings, "article", locale, article_name="privacy")


@router.get("/account-deletion")
async def render_account_deletion_page(locale: PageLocale, settings: AppSettings) -> HTMLResponse:
    return render_page(settings, "article", locale, article_name="account_deletion")


@router.get("/payments/return")
async def render_payment_return_page(
    locale: PageLocale,
    session: DatabaseSession,
    settings: AppSettings,
    gateway: AppGateway,
    payment_id: Annotated[UUID | None, Query(alias="paymentId")] = None,
) -> HTMLResponse:
    return await render_payment_result(
        session, settings, gateway, payment_id=payment_id, locale=locale
    )


@router.get("/receipts/{id}")
async def render_receipt_page(
    id: UUID,
    query: Annotated[SignatureQuery, Query()],
    locale: BrowserLocale,
    session: DatabaseSession,
    settings: AppSettings,
) -> HTMLResponse:
    return await render_receipt(session, settings, request_id=id, query=query, reader_locale=locale)
