from datetime import timedelta

import pytest

from coolside.core.clock import get_current_time
from coolside.media.service import delete_due_media
from coolside.models.media import Media
from tests.factories import create_user
from tests.helpers import build_booking_body, get_error, list_records, post_booking
from tests.media.images import build_jpeg, decode_image

FIVE_MEGABYTES = 5 * 1024 * 1024


async def post_file(client, content):
    return await client.post("/media", files={"file": ("photo.jpg", content, "image/jpeg")})


async def upload_photo(client):
    return (await post_file(client, build_jpeg())).raise_for_status().json()


@pytest.fixture
def book_with_photos(session, customer, customer_client):
    async def post_booking_with_photos(*photos):
        keys = [photo["key"] for photo in photos]
        body = await build_booking_body(session, customer=customer, photoKeys=keys)
        return await post_booking(customer_client, body)

    return post_booking_with_photos


async def test_signed_url_serves_the_photo_without_a_session(customer_client, anonymous_client):
    photo = (await post_file(customer_client, build_jpeg((3200, 2400)))).json()

    response = await anonymous_client.get(photo["url"])

    assert response.headers["Content-Type"] == "image/jpeg"
    assert decode_image(response.content).size == (1600, 1200)


async def test_get_photo_returns_403_without_a_signature(customer_client):
    photo = await upload_photo(customer_client)

    assert get_error(await customer_client.get(f"/media/{photo['key']}")) == (403, "forbidden")


async def test_get_photo_returns_403_with_another_photos_signature(customer_client):
    photo, other_photo = [await upload_photo(customer_client) for _ in range(2)]

    response = await customer_client.get(photo["url"].replace(photo["key"], other_photo["key"]))

    assert get_error(response) == (403, "forbidden")


async def test_get_photo_returns_403_after_two_days(customer_client, time_machine):
    photo = await upload_photo(customer_client)

    time_machine.move_to(get_current_time() + timedelta(days=2))

    assert get_error(await customer_client.get(photo["url"])) == (403, "forbidden")


@pytest.mark.parametrize(
    ("size_bytes", "expected_status"),
    [(FIVE_MEGABYTES, 201), (FIVE_MEGABYTES + 1, 413), (2 * FIVE_MEGABYTES, 413)],
)
async def test_upload_is_limited_to_5_megabytes(customer_client, size_bytes, expected_status):
    padded_jpeg = build_jpeg().ljust(size_bytes, b"\0")

    assert (await post_file(customer_client, padded_jpeg)).status_code == expected_status


async def test_truncated_upload_returns_422_and_stores_nothing(session, customer_client):
    response = await post_file(customer_client, build_jpeg((800, 600))[:2000])

    assert get_error(response) == (422, "invalid_image")
    assert await list_records(session, Media) == []


async def test_upload_returns_429_with_50_unattached_photos(customer_client):
    for _ in range(50):
        await upload_photo(customer_client)

    assert get_error(await post_file(customer_client, build_jpeg())) == (429, "upload_limit")


async def test_request_keeps_the_order_of_its_photos(customer_client, book_with_photos):
    first, second = [await upload_photo(customer_client) for _ in range(2)]

    response = await book_with_photos(second, first)

    assert [photo["key"] for photo in response.json()["photos"]] == [second["key"], first["key"]]


async def test_sixth_photo_is_refused(customer_client, book_with_photos):
    photos = [await upload_photo(customer_client) for _ in range(6)]

    assert get_error(await book_with_photos(*photos)) == (422, "invalid_input")


async def test_photo_cannot_be_attached_twice(customer_client, book_with_photos):
    photo = await upload_photo(customer_client)
    (await book_with_photos(photo)).raise_for_status()

    assert get_error(await book_with_photos(photo)) == (422, "photo_unavailable")


async def test_another_users_photo_cannot_be_attached(session, create_client, book_with_photos):
    photo = await upload_photo(await create_client(await create_user(session)))

    assert get_error(await book_with_photos(photo)) == (422, "photo_unavailable")


async def test_photo_cannot_be_attached_after_24_hours(
    customer_client, book_with_photos, time_machine
):
    photo = await upload_photo(customer_client)

    time_machine.move_to(get_current_time() + timedelta(hours=24))

    assert get_error(await book_with_photos(photo)) == (422, "photo_unavailable")


@pytest.mark.parametrize(("age_hours", "expected_count"), [(23, 1), (25, 0)])
async def test_cleanup_deletes_an_unattached_photo_after_24_hours(
    session, settings, adapters, customer_client, time_machine, age_hours, expected_count
):
    await upload_photo(customer_client)
    time_machine.move_to(get_current_time() + timedelta(hours=age_hours))

    await delete_due_media(session, adapters.media_store)

    assert len(await list_records(session, Media)) == expected_count
    assert len(list(settings.media_directory.rglob("*.jpg"))) == expected_count


async def test_cleanup_keeps_an_attached_photo(
    session, settings, adapters, customer_client, book_with_photos, time_machine
):
    (await book_with_photos(await upload_photo(customer_client))).raise_for_status()
    time_machine.move_to(get_current_time() + timedelta(hours=25))

    await delete_due_media(session, adapters.media_store)

    assert len(list(settings.media_directory.rglob("*.jpg"))) == 1
