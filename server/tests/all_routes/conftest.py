import json
import re
from datetime import timedelta
from string import Template
from urllib.parse import quote, urlencode
from uuid import uuid4

import pytest

from coolside.core.clock import get_current_time
from coolside.engineer_locations.service import start_sharing
from coolside.models.extra_charge import ExtraCharge
from coolside.models.notification import Notification
from coolside.models.payment import Payment, Refund
from coolside.models.user import Role
from dev.demo.photos import draw_unit_photo
from dev.identity import issue_identity_token
from tests.all_routes.route_table import SIGNED_IN
from tests.factories import (
    build_slot,
    build_user,
    create_contract,
    create_service_request,
    create_unit,
    flush_record,
    save_records,
)


@pytest.fixture
async def users(session):
    users = {caller: build_user(role=Role(caller.removeprefix("other_"))) for caller in SIGNED_IN}
    await save_records(session, users.values())
    return users


async def create_money_records(session, job, engineer):
    fields = {"request_id": job.id, "amount": 700, "currency": "INR", "paid_at": get_current_time()}
    payment = await flush_record(session, Payment(**fields, status="paid", is_applied=True))
    refund = Refund(
        payment_id=payment.id, request_id=job.id, amount=1, reason="goodwill", status="failed"
    )
    charge = ExtraCharge(request_id=job.id, lines=[], total=450, proposed_by_id=engineer.id)
    return {
        "payment": payment,
        "refund": await flush_record(session, refund),
        "extra_charge": await flush_record(session, charge),
    }


@pytest.fixture
async def records(session, users, route):
    customer, engineer = users["customer"], users["engineer"]
    unit = await create_unit(session, owner=customer)
    job = await create_service_request(
        session, status=route.request_status, unit=unit, engineer=engineer
    )
    if route.request_status == "on_the_way":
        await start_sharing(session, job)
    notification = Notification(
        user_id=customer.id, request_id=job.id, kind="booked", title="", body=""
    )
    rows = {
        **users,
        **await create_money_records(session, job, engineer),
        "caller": await flush_record(session, build_user(auth_subject=None)),
        "contract": await create_contract(session, customer=customer, units=[unit]),
        "notification": await flush_record(session, notification),
        "request": job,
        "slot": await flush_record(session, build_slot(date=job.date + timedelta(days=1))),
        "unit": unit,
    }
    await session.commit()
    return {name: row.id for name, row in rows.items()} | {
        "date": job.date,
        "identity_token": issue_identity_token("asha"),
        "property": unit.property_id,
        "request_slot": job.slot_id,
        "service_type": job.service_type_id,
    }


@pytest.fixture
def send_call(name, records):
    """Return a function that sends `path`, `query` and `body` values to the route under test."""
    method, path_template = name.split()

    async def send(client, path, query, body):
        text = Template(json.dumps([path, query, body])).safe_substitute(records)
        path, query, body = json.loads(text)
        segments = (quote(str(value), safe="", errors="surrogatepass") for value in path)
        url = re.sub(r"\{\w+\}", lambda _: next(segments), path_template)
        headers = {"Idempotency-Key": uuid4().hex}
        if name == "POST /media":
            return await client.post(url, files={"file": draw_unit_photo(is_leaking=True)})
        return await client.request(
            method,
            f"{url}?{urlencode(query, doseq=True, errors='surrogatepass')}",
            content=None if body is None else json.dumps(body),
            headers=headers | {"Content-Type": "application/json"},
        )

    return send
