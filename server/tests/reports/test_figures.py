import pytest

from coolside.models.extra_charge import ExtraCharge
from coolside.models.service_request import Outcome
from coolside.models.user import Role
from tests.factories import create_service_request, create_user, save_record
from tests.helpers import get_error, get_json
from tests.reports.factories import create_payment, create_refund, create_visit

WEEK = {"fromDate": "2027-04-12", "toDate": "2027-04-18"}
YEAR = {"fromDate": "2027-01-01", "toDate": "2027-12-31"}


async def get_totals(client):
    return (await get_json(client, "/reports", **WEEK))["totals"]


@pytest.fixture(params=[WEEK, YEAR], ids=["week", "year"])
def get_revenue(request, manager_client):
    """A short period and a long one sum their revenue with different statements."""

    async def get_period_revenue():
        return (await get_json(manager_client, "/reports", **request.param))["totals"]["revenue"]

    return get_period_revenue


@pytest.fixture
async def midnight_visits(session, engineer):
    """Visits on both sides of the week's first and last midnight in Kolkata, which is 18:30 UTC."""
    divya = await create_user(session, name="Divya Nair", role=Role.ENGINEER)
    for assignee, started, completed, amount, outcome, rating in [
        (engineer, "2027-04-11 10:00", "2027-04-11 23:59", 9000, Outcome.RESOLVED, 1),
        (engineer, "2027-04-11 23:00", "2027-04-12 00:00", 700, Outcome.RESOLVED, 5),
        (engineer, "2027-04-12 11:00", "2027-04-13 00:10", 1200, Outcome.FOLLOW_UP_REQUIRED, 4),
        (divya, "2027-04-14 09:00", "2027-04-14 09:20", 200, Outcome.NO_ACCESS, None),
        (divya, "2027-04-18 10:00", "2027-04-18 23:59", 2600, Outcome.RESOLVED, 3),
        (divya, "2027-04-18 10:00", "2027-04-19 00:00", 9000, Outcome.RESOLVED, 1),
    ]:
        visit = await create_visit(
            session,
            engineer=assignee,
            started=started,
            completed=completed,
            outcome=outcome,
            rating=rating,
        )
        await create_payment(session, visit, amount)


@pytest.mark.usefixtures("midnight_visits")
async def test_totals_cover_the_week_in_the_firm_time_zone(manager_client):
    assert await get_totals(manager_client) == {
        "revenue": 4700,
        "doneJobCount": 3,
        "missedVisitCount": 1,
        "onTimeRate": 0.75,
        "firstVisitResolutionRate": pytest.approx(0.667, abs=0.001),
        "averageRating": 4,
        "ratingCount": 3,
    }


@pytest.mark.usefixtures("midnight_visits")
async def test_revenue_series_has_a_point_for_each_local_day(manager_client):
    series = (await get_json(manager_client, "/reports", **WEEK))["revenueSeries"]

    assert [point["revenue"] for point in series] == [700, 1200, 200, 0, 0, 0, 2600]


@pytest.mark.usefixtures("midnight_visits")
async def test_engineers_have_their_own_figures_by_descending_revenue(manager_client):
    engineers = (await get_json(manager_client, "/reports", **WEEK))["engineers"]

    fields = [
        "engineerName",
        "revenue",
        "doneJobCount",
        "onTimeRate",
        "firstVisitResolutionRate",
        "averageRating",
    ]
    assert [[figures[field] for field in fields] for figures in engineers] == [
        ["Divya Nair", 2800, 1, 1, 1, 3],
        ["Arun Kumar", 1900, 2, 0.5, 0.5, 4.5],
    ]


async def test_year_has_a_point_for_each_local_month(session, manager_client):
    await create_payment(session, await create_visit(session, completed="2027-04-30 23:59"), 700)
    await create_payment(session, await create_visit(session, completed="2027-05-01 00:00"), 1200)

    report = await get_json(manager_client, "/reports", **YEAR)

    assert [point["revenue"] for point in report["revenueSeries"]] == [0, 0, 0, 700, 1200] + [0] * 7


async def test_period_without_visits_has_no_rates(manager_client):
    assert await get_totals(manager_client) == {
        "revenue": 0,
        "doneJobCount": 0,
        "missedVisitCount": 0,
        "onTimeRate": None,
        "firstVisitResolutionRate": None,
        "averageRating": None,
        "ratingCount": 0,
    }


async def test_revenue_includes_a_paid_extra_charge(session, engineer, get_revenue):
    visit = await create_visit(session)
    charge = ExtraCharge(request_id=visit.id, lines=[], total=600, proposed_by_id=engineer.id)
    await save_record(session, charge)
    await create_payment(session, visit, 700)
    await create_payment(session, visit, 600, extra_charge_id=charge.id)

    assert await get_revenue() == 1300


async def test_revenue_is_net_of_later_and_pending_refunds(session, get_revenue):
    payment = await create_payment(session, await create_visit(session), 700)
    await create_refund(session, payment, 200, refunded="2027-06-01 12:00")
    await create_refund(session, payment, 50, refunded=None)

    assert await get_revenue() == 450


async def test_revenue_ignores_a_returned_duplicate_payment(session, get_revenue):
    visit = await create_visit(session)
    await create_payment(session, visit, 700)
    await create_refund(session, await create_payment(session, visit, 700, is_applied=False), 700)

    assert await get_revenue() == 700


async def test_revenue_ignores_a_paid_request_that_is_not_completed(session, get_revenue):
    await create_payment(session, await create_service_request(session, status="assigned"), 700)

    assert await get_revenue() == 0


async def test_engineer_with_only_free_visits_has_no_revenue(session, manager_client):
    await create_visit(session, total=0)

    [figures] = (await get_json(manager_client, "/reports", **YEAR))["engineers"]

    assert (figures["doneJobCount"], figures["revenue"]) == (1, 0)


async def test_resolved_job_that_needed_a_follow_up_lowers_first_visit_resolution(
    session, manager_client
):
    await create_visit(session)
    await create_visit(session, follow_up_of_id=(await create_visit(session)).id)

    assert (await get_totals(manager_client))["firstVisitResolutionRate"] == 0.5


@pytest.mark.parametrize("to_date", ["2027-04-11", "2028-04-12"])
async def test_report_refuses_a_reversed_or_overlong_period(manager_client, to_date):
    response = await manager_client.get("/reports", params=WEEK | {"toDate": to_date})

    assert get_error(response) == (422, "invalid_input")
