from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from coolside.models.base import Base


class EngineerLocation(Base):
    """Exists while an engineer shares with a job. The position is null until the first report."""

    __tablename__ = "engineer_locations"

    engineer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    request_id: Mapped[UUID] = mapped_column(ForeignKey("service_requests.id"), unique=True)
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    at: Mapped[datetime | None]
