from datetime import datetime
from uuid import UUID

from coolside.core.schemas import ApiModel
from coolside.models.notification import NotificationKind


class NotificationRead(ApiModel):
    id: UUID
    user_id: UUID
    request_id: UUID | None
    contract_id: UUID | None
    kind: NotificationKind
    title: str
    body: str
    sent_at: datetime
    read: bool


class UnreadCount(ApiModel):
    count: int
