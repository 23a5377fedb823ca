from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from coolside.core.clock import get_current_time
from coolside.models.base import Base


class Media(Base):
    __tablename__ = "media"
    __table_args__ = (
        Index(None, "deletion_due_at", postgresql_where=text("deletion_due_at IS NOT NULL")),
    )

    key: Mapped[str] = mapped_column(primary_key=True)
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    request_id: Mapped[UUID | None] = mapped_column(ForeignKey("service_requests.id"), index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    deletion_due_at: Mapped[datetime | None]
