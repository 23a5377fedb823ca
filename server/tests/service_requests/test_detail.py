from uuid import uuid4

import pytest

from tests.factories import (
    create_property,
    create_service_request,
    create_unit,
    get_firm_date,
)
from tests.helpers import get_error, get_json, pay_request
from tests.reports.factories import create_payment

CONTACT_FIELDS = ("customerPhone", "accessNotes", "contactName", "contactPhone")


@pytest.fixture
def clients_by_role(customer_client, engineer_client, dispatcher_client):
    return {
        "customer": customer_client,
        "engineer": engineer_client,
        "dispatcher": dispatcher_client,
    }


@pytest.fixture
async def unit(session, customer):
    site = await create_property(
        session,
        owner=customer,
        access_notes="Ring the side gate.",
        contact_name="Tara",
        contact_phone="+919845099999",
    )
    return await create_unit(session, site=site)


@pytest.fixture
def fetch_detail(session, unit, engineer, clients_by_role):
    """Return a function that creates a request in `status` and reads it as `role`."""

    async def create_and_fetch(role, status):
        job = await create_service_request(session, status=status, unit=unit, engineer=engineer)
        return await get_json(clients_by_role[role], f"/requests/{job.id}")

    return create_and_fetch


@pytest.mark.parametrize("role", ["customer", "engineer"])
async def test_detail_returns_403_for_another_users_request(session, clients_by_role, role):
    job = await create_service_request(session, status="assigned")

    response = await clients_by_role[role].get(f"/requests/{job.id}")

    assert get_error(response) == (403, "forbidden")


async def test_detail_returns_404_for_an_unknown_id(dispatcher_client):
    assert get_error(await dispatcher_client.get(f"/requests/{uuid4()}")) == (404, "not_found")


@pytest.mark.parametrize(
    ("role", "expected_name"), [("customer", "Arun"), ("dispatcher", "Arun Kumar")]
)
async def test_engineer_surname_is_hidden_from_the_customer(fetch_detail, role, expected_name):
    assert (await fetch_detail(role, "assigned"))["engineerName"] == expected_name


async def test_engineer_sees_contact_details_while_the_job_is_open(fetch_detail):
    detail = await fetch_detail("engineer", "in_progress")

    assert [detail[field] for field in CONTACT_FIELDS] == [
        "+919845012345",
        "Ring the side gate.",
        "Tara",
        "+919845099999",
    ]


@pytest.mark.parametrize("status", ["completed", "cancelled"])
async def test_engineer_sees_no_contact_details_once_the_job_is_closed(fetch_detail, status):
    detail = await fetch_detail("engineer", status)

    assert [detail[field] for field in CONTACT_FIELDS] == [None, None, None, None]


@pytest.mark.parametrize(
    ("role", "status", "expected_transitions"),
    [
        ("customer", "pending_payment", []),
        ("customer", "pending", ["cancelled"]),
        ("customer", "assigned", ["cancelled"]),
        ("customer", "on_the_way", []),
        ("dispatcher", "pending", ["assigned", "cancelled"]),
        ("dispatcher", "in_progress", []),
        ("engineer", "assigned", ["on_the_way"]),
        ("engineer", "on_the_way", ["in_progress"]),
        ("engineer", "in_progress", ["completed"]),
        ("engineer", "completed", []),
    ],
)
async def test_allowed_transitions_depend_on_role_and_status(
    fetch_detail, role, status, expected_transitions
):
    assert (await fetch_detail(role, status))["allowedTransitions"] == expected_transitions


@pytest.mark.parametrize(
    ("role", "status", "expected"),
    [
        ("customer", "pending_payment", True),
        ("customer", "assigned", True),
        ("dispatcher", "on_the_way", False),
        ("engineer", "assigned", False),
    ],
)
async def test_can_reschedule_depends_on_role_and_status(fetch_detail, role, status, expected):
    assert (await fetch_detail(role, status))["canReschedule"] is expected


@pytest.mark.parametrize(
    ("role", "status", "expected"),
    [
        ("dispatcher", "pending", False),
        ("dispatcher", "in_progress", True),
        ("dispatcher", "completed", False),
        ("customer", "assigned", False),
    ],
)
async def test_can_reassign_depends_on_role_and_status(fetch_detail, role, status, expected):
    assert (await fetch_detail(role, status))["canReassign"] is expected


async def test_paid_request_has_a_receipt(session, gateway, customer, customer_client):
    job = await create_service_request(session, status="pending_payment", customer=customer)
    await pay_request(customer_client, gateway, job.id)

    detail = await get_json(customer_client, f"/requests/{job.id}")

    assert detail["receiptUrl"].startswith(f"http://api.test/receipts/{job.id}?")


@pytest.mark.parametrize(
    ("status", "expected"), [("in_progress", False), ("cancelled", False), ("completed", True)]
)
async def test_engineer_gets_the_receipt_only_of_a_completed_job(
    session, engineer, engineer_client, status, expected
):
    job = await create_service_request(session, status=status, engineer=engineer)
    await create_payment(session, job, 700)

    detail = await get_json(engineer_client, f"/requests/{job.id}")

    assert (detail["receiptUrl"] is not None) is expected


async def test_unit_has_the_date_of_another_engineers_service(session, unit, fetch_detail):
    await create_service_request(session, status="completed", unit=unit)

    detail = await fetch_detail("engineer", "assigned")

    assert detail["units"][0]["lastServicedDate"] == get_firm_date().isoformat()


async def test_visit_without_access_does_not_count_as_a_service(session, unit, fetch_detail):
    await create_service_request(session, status="completed", unit=unit, outcome="no_access")

    detail = await fetch_detail("engineer", "assigned")

    assert detail["units"][0]["lastServicedDate"] is None
