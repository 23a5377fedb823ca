import re
import unicodedata

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.schemas import UserRead
from coolside.core.pagination import Keyset, Page
from coolside.core.sql import get_schema_columns
from coolside.models.user import User
from coolside.users.schemas import UserQuery

NAME_ORDER = Keyset(User.name, User.id)
PHONE_SEARCH_PATTERN = re.compile(r"[\d\s+()./\-–]+")


def extract_phone_digits(search: str) -> str:
    """Return the digits that `search` shares with an E.164 number, or "" if it is not a number."""
    if not PHONE_SEARCH_PATTERN.fullmatch(search):
        return ""
    digits = re.findall(r"\d", search.replace("(0)", ""))
    # E.164 has neither the trunk prefix 0 nor the international prefix 00.
    return "".join(str(unicodedata.digit(digit)) for digit in digits).lstrip("0")


def build_user_search_condition(search: str) -> ColumnElement[bool]:
    """Match a phone number in any format, an email, or every word of a name in any order."""
    if phone_digits := extract_phone_digits(search):
        return User.phone.contains(phone_digits)
    has_every_word = and_(*(User.name.icontains(word, autoescape=True) for word in search.split()))
    return has_every_word | User.email.icontains(search, autoescape=True)


async def list_users(session: AsyncSession, *, query: UserQuery) -> Page[UserRead]:
    """List the accounts that can sign in."""
    statement = select(*get_schema_columns(User, UserRead).values()).where(
        User.auth_subject.is_not(None)
    )
    if query.role:
        statement = statement.where(User.role.in_(query.role))
    if query.search:
        statement = statement.where(build_user_search_condition(query.search))
    return await NAME_ORDER.fetch_page(session, statement, UserRead, query)
