"""The routes of the test identity provider and the test checkout."""

from typing import Annotated, Literal

import httpx
from fastapi import APIRouter, Depends, Form, Path, Request
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Environment, PackageLoader
from pydantic import Field

from coolside.core.errors import NotFoundError
from coolside.core.schemas import ApiModel
from coolside.core.translations import Locale, format_money
from coolside.models.payment import CheckoutStatus
from dev.identity import issue_identity_token
from tests.fakes.payment_gateway import FakeCheckout, FakePaymentGateway

TEMPLATES = Environment(loader=PackageLoader("dev"), autoescape=True)


async def get_fake_gateway(request: Request) -> FakePaymentGateway:
    gateway: FakePaymentGateway = request.app.state.adapters.payment_gateway
    return gateway


FakeGateway = Annotated[FakePaymentGateway, Depends(get_fake_gateway)]
SessionId = Annotated[str, Path(pattern=r"^checkout_[0-9a-f]{32}$")]

router = APIRouter(prefix="/dev", include_in_schema=False)


class IdentityTokenCreate(ApiModel):
    subject: Annotated[str, Field(pattern=r"^[A-Za-z0-9._+-]{1,100}$")]


class IdentityTokenRead(ApiModel):
    identity_token: str


class CheckoutResult(ApiModel):
    status: Literal["paid", "failed", "processing", "authenticating"]
    send_webhook: bool = True


def get_checkout(gateway: FakePaymentGateway, session_id: str) -> FakeCheckout:
    checkout = gateway.find_checkout(session_id)
    if checkout is None:
        raise NotFoundError(f"session_id={session_id} does not exist")
    return checkout


@router.post("/identity-tokens")
async def create_identity_token(body: IdentityTokenCreate) -> IdentityTokenRead:
    return IdentityTokenRead(identity_token=issue_identity_token(body.subject))


@router.get("/checkout/{session_id}")
async def render_checkout_page(session_id: SessionId, gateway: FakeGateway) -> HTMLResponse:
    checkout = get_checkout(gateway, session_id)
    amount = format_money(checkout.order.amount, checkout.order.currency, Locale.EN)
    page = TEMPLATES.get_template("checkout.html").render(checkout=checkout, amount=amount)
    return HTMLResponse(page)


@router.post("/checkout/{session_id}")
async def submit_checkout_page(
    session_id: SessionId,
    result: Annotated[CheckoutResult, Form()],
    request: Request,
    gateway: FakeGateway,
) -> RedirectResponse:
    await set_checkout_result(session_id, result, request, gateway)
    return RedirectResponse(get_checkout(gateway, session_id).order.return_url, status_code=303)


@router.post("/checkout/{session_id}/result", status_code=204)
async def set_checkout_result(
    session_id: SessionId, result: CheckoutResult, request: Request, gateway: FakeGateway
) -> None:
    """Also accepts a closed checkout, to simulate a late payment."""
    if get_checkout(gateway, session_id).status is not CheckoutStatus.PAID:
        gateway.set_checkout_status(session_id, CheckoutStatus(result.status))
    if result.send_webhook:
        body, headers = gateway.build_webhook(session_id)
        async with httpx.AsyncClient(transport=httpx.ASGITransport(request.app)) as client:
            url = str(request.url_for("receive_payment_webhook"))
            await client.post(url, content=body, headers=headers)
