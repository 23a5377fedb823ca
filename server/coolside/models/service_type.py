from enum import StrEnum

from sqlalchemy import BigInteger, CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from coolside.models.base import Record


class ServiceKind(StrEnum):
    """The manager creates standard service types. Each other kind has one built-in row."""

    STANDARD = "standard"
    CONTRACT_VISIT = "contract_visit"
    FOLLOW_UP = "follow_up"
    PAY_ON_SITE = "pay_on_site"


class Illustration(StrEnum):
    REPAIR = "repair"
    CLEAN = "clean"
    GAS = "gas"
    INSTALL = "install"
    INSPECT = "inspect"
    CONTRACT = "contract"


class ServiceType(Record):
    __tablename__ = "service_types"
    __table_args__ = (
        CheckConstraint("base_price >= 0 AND visit_charge >= 0", name="prices"),
        Index(None, "kind", unique=True, postgresql_where=text("kind <> 'standard'")),
    )

    name: Mapped[str]
    base_price: Mapped[int] = mapped_column(BigInteger)
    visit_charge: Mapped[int] = mapped_column(BigInteger)
    active: Mapped[bool] = mapped_column(default=True)
    kind: Mapped[ServiceKind] = mapped_column(default=ServiceKind.STANDARD)
    illustration: Mapped[Illustration] = mapped_column(default=Illustration.REPAIR)
