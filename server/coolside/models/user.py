import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from coolside.core.translations import Locale
from coolside.models.base import Base, Record

# The name without case, accents or apostrophes, for searching and sorting.
SEARCH_NAME_SQL = (
    "lower(regexp_replace("
    r"NORMALIZE(name, NFKD), '[\u0300-\u036f\u0027\u2019]'::text, ''::text, 'g'::text))"
)


class Role(StrEnum):
    CUSTOMER = "customer"
    DISPATCHER = "dispatcher"
    ENGINEER = "engineer"
    MANAGER = "manager"


def get_first_name(name: str) -> str:
    return name.partition(" ")[0]


def build_trigram_index(column_name: str) -> Index:
    return Index(
        f"ix_users_{column_name}_trigram",
        column_name,
        postgresql_using="gin",
        postgresql_ops={column_name: "gin_trgm_ops"},
    )


class User(Record):
    __tablename__ = "users"
    __table_args__ = (
        Index(None, "role", "search_name", "id"),
        Index(None, "created_at", "id"),
        Index(
            "ix_users_deletion_queue",
            "deletion_requested_at",
            postgresql_where=text("deletion_requested_at IS NOT NULL AND erased_at IS NULL"),
        ),
        build_trigram_index("search_name"),
        build_trigram_index("phone"),
        build_trigram_index("email"),
    )

    # Null for a customer whom the office created, and after erasure.
    auth_subject: Mapped[str | None] = mapped_column(unique=True)
    # The name and the phone are empty until the user enters them, and after erasure.
    name: Mapped[str] = mapped_column(default="")
    search_name: Mapped[str] = mapped_column(Computed(SEARCH_NAME_SQL, persisted=True))
    phone: Mapped[str] = mapped_column(default="")
    email: Mapped[str | None]
    locale: Mapped[Locale] = mapped_column(default=Locale.EN)
    role: Mapped[Role] = mapped_column(default=Role.CUSTOMER)
    push_token: Mapped[str | None]
    deletion_requested_at: Mapped[dt.datetime | None]
    erased_at: Mapped[dt.datetime | None]


IS_DELETION_PENDING = User.deletion_requested_at.is_not(None) & User.erased_at.is_(None)


class UserSession(Record):
    __tablename__ = "user_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[dt.datetime]


class LinkCode(Base):
    __tablename__ = "link_codes"

    customer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    code_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[dt.datetime]


class TimeOff(Base):
    __tablename__ = "time_off"

    engineer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True, index=True)
    # The slots whose capacity was lowered for this absence, so each is lowered and restored once.
    reduced_slot_ids: Mapped[list[UUID]] = mapped_column(default=list)


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    resets_at: Mapped[dt.datetime]
