"""Steps on an engineer's time off."""

from datetime import timedelta

from tests.helpers import get_json


def build_period(engineer, day, day_count=1):
    to_date = day + timedelta(days=day_count - 1)
    return {"engineerId": str(engineer.id), "fromDate": str(day), "toDate": str(to_date)}


async def remove_day(client, engineer, day):
    (await client.delete(f"/engineers/{engineer.id}/time-off/{day}")).raise_for_status()


async def delete_period(client, period):
    path = f"/engineers/{period['engineerId']}/time-off/{period['fromDate']}"
    return await client.delete(path, params={"toDate": period["toDate"]})


async def list_days(client):
    return (await get_json(client, "/time-off"))["items"]
