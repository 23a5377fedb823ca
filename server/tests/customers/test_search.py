import pytest

from tests.factories import create_service_request, create_user
from tests.helpers import get_json


async def search_names(client, search):
    page = await get_json(client, "/customers", search=search)
    return [item["name"] for item in page["items"]]


@pytest.mark.parametrize(
    "search",
    [
        "+44 20 7946 0123",
        "020/7946 0123",
        "+44 (0)20 7946-0123",
        "0044.20.7946.0123",
        "7946 0123",
        "\u202d020\u00a07946\u20110123\u202c",
        "٠٢٠٧٩٤٦٠١٢٣",
    ],
)
async def test_phone_number_in_any_format_is_found(session, dispatcher_client, customer, search):
    await create_user(session, name="Alice Reed", phone="+442079460123")

    assert await search_names(dispatcher_client, search) == ["Alice Reed"]


@pytest.mark.parametrize(
    ("name", "search"),
    [
        ("林小雨", "小雨"),
        ("ليلى حسن", "حسن"),
        ("मीरा", "मीरा"),
        ("김민준", "민준"),
        ("Farah Khan", "  khan   FAR "),
        ("José O’Brien", "jose o'brien"),
        ("Jose OBrien", "JOSÉ O’BRIEN"),
        ("=1+1", "=1+1"),
    ],
)
async def test_name_is_found_and_returned_intact(dispatcher_client, customer, name, search):
    await dispatcher_client.post("/customers", json={"name": name, "phone": "+442079460123"})

    assert await search_names(dispatcher_client, search) == [name]


@pytest.mark.parametrize("search", ["100%_", "%", "_", "％"])
async def test_wildcards_are_matched_literally(session, dispatcher_client, search):
    await create_user(session, name="Cool 100%_ Ltd")
    await create_user(session, name="Cool 1000 Ltd")

    assert await search_names(dispatcher_client, search) == ["Cool 100%_ Ltd"]


@pytest.mark.parametrize("search", ["CS-77482", "cs 77482", "cs77482", "#77482", "77482"])
async def test_reference_finds_the_customer_and_the_request(
    session, dispatcher_client, customer, search
):
    service_request = await create_service_request(session, customer=customer, number=77482)
    await create_service_request(session)

    page = await get_json(dispatcher_client, "/customers", search=search)

    assert [(item["name"], item["matchedRequest"]) for item in page["items"]] == [
        ("Meera Rao", {"id": str(service_request.id), "reference": "CS-77482"})
    ]


async def test_digits_match_both_a_reference_and_a_phone(session, dispatcher_client, customer):
    await create_service_request(session, customer=customer, number=77482)
    await create_user(session, name="Alice Reed", phone="+919845077482")

    page = await get_json(dispatcher_client, "/customers", search="77482")

    assert [(item["name"], bool(item["matchedRequest"])) for item in page["items"]] == [
        ("Alice Reed", False),
        ("Meera Rao", True),
    ]


async def test_reference_beyond_the_integer_range_finds_nothing(dispatcher_client, customer):
    assert await search_names(dispatcher_client, "CS-99999999999999999999") == []


async def test_list_omits_staff_and_accounts_without_a_name(
    session, dispatcher_client, customer, engineer
):
    await create_user(session, name="")

    assert await search_names(dispatcher_client, "") == ["Meera Rao"]


async def test_pages_are_ordered_by_name_whatever_the_case_and_accents(session, dispatcher_client):
    for name in ["Zoe", "Émile", "ana"]:
        await create_user(session, name=name)

    first_page = await get_json(dispatcher_client, "/customers", limit=2)
    last_page = await get_json(dispatcher_client, "/customers", cursor=first_page["nextCursor"])

    items = first_page["items"] + last_page["items"]
    assert [item["name"] for item in items] == ["ana", "Émile", "Zoe"]


async def test_pages_of_a_search_start_with_the_newest_match(session, dispatcher_client):
    for name in ("Asha Nair", "Zoya Nair"):
        await create_user(session, name=name)

    first_page = await get_json(dispatcher_client, "/customers", search="nair", limit=1)
    second_page = await get_json(
        dispatcher_client, "/customers", search="nair", cursor=first_page["nextCursor"]
    )

    names = [item["name"] for item in first_page["items"] + second_page["items"]]
    assert names == ["Zoya Nair", "Asha Nair"]
