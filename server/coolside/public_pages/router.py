from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import HTMLResponse

from coolside.core.dependencies import AppSettings, DatabaseSession
from coolside.payments.dependencies import AppGateway
from coolside.public_pages.payment_result import get_payment_result
from coolside.public_pages.rendering import PageLocale, render_page

router = APIRouter(tags=["public-pages"], default_response_class=HTMLResponse)


@router.get("/payments/return")
async def render_payment_return_page(
    locale: PageLocale,
    session: DatabaseSession,
    settings: AppSettings,
    gateway: AppGateway,
    payment_id: Annotated[UUID | None, Query(alias="paymentId")] = None,
) -> HTMLResponse:
    result = await get_payment_result(session, gateway, payment_id=payment_id)
    return render_page(settings, "payment_return", locale, result=result)
