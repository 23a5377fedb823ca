"""Steps through the API, and reads of what they stored."""

from uuid import uuid4

from sqlalchemy import select

from coolside.models.notification import Notification
from coolside.models.payment import CheckoutStatus
from coolside.models.slot import Slot
from tests.factories import create_service_type, create_slot, create_unit


async def build_booking_body(
    session, *, customer=None, units=None, slot=None, service_type=None, **fields
):
    """Return a valid body for POST /requests. With the defaults, its total is 700."""
    units = units or [await create_unit(session, owner=customer)]
    slot = slot or await create_slot(session)
    service_type = service_type or await create_service_type(session)
    return {
        "serviceTypeId": str(service_type.id),
        "unitIds": [str(unit.id) for unit in units],
        "slotId": str(slot.id),
        "description": "The unit is leaking water.",
        "expectedTotal": service_type.base_price * len(units) + service_type.visit_charge,
        **fields,
    }


async def post_booking(client, body, idempotency_key=None):
    headers = {"Idempotency-Key": idempotency_key or uuid4().hex}
    return await client.post("/requests", json=body, headers=headers)


async def post_status(client, request_id, status, **fields):
    return await client.post(f"/requests/{request_id}/status", json={"status": status, **fields})


async def open_checkout(client, request_id, **fields):
    response = await client.post(f"/requests/{request_id}/payments", json=fields)
    return response.raise_for_status().json()


async def post_webhook(client, gateway, payment):
    body, headers = gateway.build_webhook(payment["providerSessionId"])
    return await client.post("/payments/webhook", content=body, headers=headers)


async def pay_request(client, gateway, request_id, **fields):
    """Pay through the checkout and the webhook, and return the Payment as it was opened."""
    payment = await open_checkout(client, request_id, **fields)
    gateway.set_checkout_status(payment["providerSessionId"], CheckoutStatus.PAID)
    (await post_webhook(client, gateway, payment)).raise_for_status()
    return payment


async def get_json(client, path, **parameters):
    return (await client.get(path, params=parameters or None)).raise_for_status().json()


def get_error(response):
    return response.status_code, response.json()["code"]


def normalize_spaces(text):
    """Replace each run of whitespace, including no-break spaces, with one space."""
    return " ".join(text.split())


async def list_records(session, model, **filters):
    """Read the current rows of `model`, whatever `session` has already loaded."""
    statement = select(model).filter_by(**filters).execution_options(populate_existing=True)
    return list(await session.scalars(statement))


async def get_booked_count(session, slot_id):
    return await session.scalar(select(Slot.booked).where(Slot.id == slot_id))


async def list_notification_kinds(session, user):
    statement = select(Notification.kind).filter_by(user_id=user.id).order_by(Notification.sent_at)
    return list(await session.scalars(statement))
