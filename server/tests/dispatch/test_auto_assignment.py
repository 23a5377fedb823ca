import asyncio

from coolside.dispatch import auto_assignment
from coolside.models.service_request import StatusEvent
from coolside.models.user import TimeOff
from tests.factories import create_slot, save_record
from tests.helpers import get_json, list_notification_kinds, list_records, post_status


async def get_proposal(client, day):
    return await get_json(client, "/dispatch/proposal", date=day)


def get_proposed_names(proposal):
    return {item["job"]["reference"]: item["engineer"]["name"] for item in proposal["assignments"]}


async def confirm_proposal(client, proposal):
    assignments = [
        {
            "requestId": item["job"]["id"],
            "engineerId": item["engineer"]["id"],
            "expectedSlotId": item["job"]["slotId"],
            "expectedEngineerId": item["job"]["engineerId"],
            "canOverlap": item["engineer"]["isBusy"],
        }
        for item in proposal["assignments"]
    ]
    response = await client.post("/dispatch/assignments", json={"assignments": assignments})
    return response.raise_for_status().json()


async def get_engineer_name(client, job):
    return (await get_json(client, f"/requests/{job.id}"))["engineerName"]


async def test_each_choice_accounts_for_the_earlier_ones(
    dispatcher_client, create_job, day, engineer, other_engineer
):
    await create_job(number=1, hour=9, distance_km=1)
    await create_job(number=2, hour=9, distance_km=10)
    await create_job(number=3, hour=11, distance_km=11)

    proposal = await get_proposal(dispatcher_client, day)

    assert get_proposed_names(proposal) == {
        "CS-1": "Arun Kumar",
        "CS-2": "Divya Nair",
        "CS-3": "Divya Nair",
    }


async def test_proposal_marks_a_choice_when_no_engineer_is_free(
    dispatcher_client, create_job, day, engineer
):
    await create_job(hour=9)
    await create_job(hour=9)

    proposal = await get_proposal(dispatcher_client, day)

    assert [item["engineer"]["isBusy"] for item in proposal["assignments"]] == [False, True]


async def test_proposal_assigns_nothing(dispatcher_client, create_job, day, engineer):
    job = await create_job()

    await get_proposal(dispatcher_client, day)

    assert await get_engineer_name(dispatcher_client, job) is None


async def test_proposal_without_engineers_reports_remaining_jobs(
    dispatcher_client, create_job, day
):
    await create_job()

    proposal = await get_proposal(dispatcher_client, day)

    assert proposal == {"assignments": [], "hasRemainingJobs": True}


async def test_full_proposal_reports_remaining_jobs(
    monkeypatch, dispatcher_client, create_job, day, engineer
):
    monkeypatch.setattr(auto_assignment, "MAX_ASSIGNMENT_COUNT", 1)
    await create_job(hour=9)
    await create_job(hour=11)

    proposal = await get_proposal(dispatcher_client, day)

    assert (len(proposal["assignments"]), proposal["hasRemainingJobs"]) == (1, True)


async def test_confirmation_notifies_the_engineer_of_each_job(
    session, dispatcher_client, create_job, day, engineer
):
    await create_job(hour=9)
    await create_job(hour=9)

    await confirm_proposal(dispatcher_client, await get_proposal(dispatcher_client, day))

    assert await list_notification_kinds(session, engineer) == ["job_assigned", "job_assigned"]


async def test_confirmation_reassigns_the_job_of_an_engineer_who_is_off(
    session, dispatcher_client, create_job, day, engineer, other_engineer
):
    job = await create_job(engineer=engineer)
    await save_record(session, TimeOff(engineer_id=engineer.id, date=day))

    await confirm_proposal(dispatcher_client, await get_proposal(dispatcher_client, day))

    assert await get_engineer_name(dispatcher_client, job) == "Divya Nair"


async def test_cancelled_job_is_skipped_and_the_others_are_assigned(
    dispatcher_client, create_job, day, engineer
):
    cancelled_job = await create_job(hour=9)
    other_job = await create_job(hour=11)
    proposal = await get_proposal(dispatcher_client, day)
    await post_status(dispatcher_client, cancelled_job.id, "cancelled")

    result = await confirm_proposal(dispatcher_client, proposal)

    assert result == {"assignedCount": 1, "skippedRequestIds": [str(cancelled_job.id)]}
    assert await get_engineer_name(dispatcher_client, cancelled_job) is None
    assert await get_engineer_name(dispatcher_client, other_job) == "Arun Kumar"


async def test_job_assigned_meanwhile_keeps_its_engineer(
    dispatcher_client, create_job, day, engineer, other_engineer
):
    job = await create_job()
    proposal = await get_proposal(dispatcher_client, day)
    await post_status(dispatcher_client, job.id, "assigned", engineerId=str(other_engineer.id))

    await confirm_proposal(dispatcher_client, proposal)

    assert await get_engineer_name(dispatcher_client, job) == "Divya Nair"


async def test_job_rescheduled_meanwhile_is_skipped(
    session, dispatcher_client, create_job, day, engineer
):
    job = await create_job(hour=14)
    proposal = await get_proposal(dispatcher_client, day)
    slot = await create_slot(session)
    await dispatcher_client.put(f"/requests/{job.id}/slot", json={"slotId": str(slot.id)})

    assert (await confirm_proposal(dispatcher_client, proposal))["assignedCount"] == 0


async def test_job_is_skipped_when_its_engineer_is_now_off(
    session, dispatcher_client, create_job, day, engineer
):
    await create_job()
    proposal = await get_proposal(dispatcher_client, day)
    await save_record(session, TimeOff(engineer_id=engineer.id, date=day))

    assert (await confirm_proposal(dispatcher_client, proposal))["assignedCount"] == 0


async def test_job_is_skipped_when_its_engineer_is_now_busy(
    dispatcher_client, create_job, day, engineer
):
    await create_job(hour=9)
    proposal = await get_proposal(dispatcher_client, day)
    await create_job(hour=9, engineer=engineer)

    assert (await confirm_proposal(dispatcher_client, proposal))["assignedCount"] == 0


async def test_repeated_confirmation_succeeds_and_assigns_once(
    session, dispatcher_client, create_job, day, engineer
):
    await create_job()
    proposal = await get_proposal(dispatcher_client, day)

    results = await asyncio.gather(
        *(confirm_proposal(dispatcher_client, proposal) for _ in range(3))
    )

    assert [result["assignedCount"] for result in results] == [1, 1, 1]
    assert len(await list_records(session, StatusEvent)) == 1
