from coolside.models.notification import Notification, NotificationKind
from tests.factories import save_record


async def create_notification(session, user, **fields):
    defaults = {
        "kind": NotificationKind.ASSIGNED,
        "title": "Engineer assigned",
        "body": "Arun will visit on Tue 18 May.",
    }
    return await save_record(session, Notification(user_id=user.id, **defaults | fields))
