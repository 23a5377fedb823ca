from uuid import uuid4

from tests.helpers import get_error, get_json
from tests.notifications.factories import create_notification


def list_titles(page):
    return [item["title"] for item in page["items"]]


async def get_unread_count(client):
    return (await get_json(client, "/notifications/unread-count"))["count"]


async def test_inbox_pages_from_the_newest_to_the_oldest(session, customer, customer_client):
    for title in ("First", "Second", "Third"):
        await create_notification(session, customer, title=title)

    first_page = await get_json(customer_client, "/notifications", limit=2)
    last_page = await get_json(customer_client, "/notifications", cursor=first_page["nextCursor"])

    assert [list_titles(first_page), list_titles(last_page)] == [["Third", "Second"], ["First"]]


async def test_inbox_omits_the_notifications_of_other_users(session, customer, manager_client):
    await create_notification(session, customer)

    assert list_titles(await get_json(manager_client, "/notifications")) == []


async def test_unread_count_includes_only_the_callers_unread_notifications(
    session, customer, engineer, customer_client
):
    await create_notification(session, customer)
    await create_notification(session, customer, read=True)
    await create_notification(session, engineer)

    assert await get_unread_count(customer_client) == 1


async def test_unread_count_stops_at_100(session, customer, customer_client):
    for _ in range(101):
        await create_notification(session, customer)

    assert await get_unread_count(customer_client) == 100


async def test_mark_read_changes_only_that_notification(session, customer, customer_client):
    older_notification = await create_notification(session, customer)
    await create_notification(session, customer)

    await customer_client.post(f"/notifications/{older_notification.id}/read")

    page = await get_json(customer_client, "/notifications")
    assert [item["read"] for item in page["items"]] == [False, True]


async def test_mark_read_succeeds_when_repeated(session, customer, customer_client):
    notification = await create_notification(session, customer, read=True)

    response = await customer_client.post(f"/notifications/{notification.id}/read")

    assert response.status_code == 204


async def test_mark_read_returns_403_for_another_users_notification(
    session, customer, manager_client
):
    notification = await create_notification(session, customer)

    response = await manager_client.post(f"/notifications/{notification.id}/read")

    assert get_error(response) == (403, "forbidden")


async def test_mark_read_returns_404_for_an_unknown_id(customer_client):
    response = await customer_client.post(f"/notifications/{uuid4()}/read")

    assert get_error(response) == (404, "not_found")


async def test_mark_all_read_changes_only_the_callers_notifications(
    session, customer, engineer, customer_client, engineer_client
):
    for user in (customer, customer, engineer):
        await create_notification(session, user)

    await customer_client.post("/notifications/read")

    assert await get_unread_count(customer_client) == 0
    assert await get_unread_count(engineer_client) == 1
