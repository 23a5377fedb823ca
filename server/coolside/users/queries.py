import re
import unicodedata
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from coolside.auth.schemas import UserRead
from coolside.core.pagination import FullPageQuery, Keyset, Page
from coolside.core.sql import get_schema_columns
from coolside.models.user import Role, User
from coolside.users.schemas import EngineerRead, UserQuery

NamedUser = aliased(User, name="named_user")

NAME_ORDER = Keyset(User.search_name, User.id)

NEWEST_FIRST = Keyset(User.created_at, User.id, is_descending=True)
ENGINEER_STATEMENT = select(User.id, User.name).where(
    User.role == Role.ENGINEER, User.deletion_requested_at.is_(None)
)

# A number copied from a phone's contacts has typographic hyphens and text direction marks.
PHONE_PATTERN = re.compile(r"[\d\s+()./\-\u2010-\u2015\u200e\u200f\u202a-\u202e\u2066-\u2069]+")
# The accents and apostrophes that `User.search_name` omits.
IGNORED_NAME_CHARACTERS = re.compile("[\u0300-\u036f'’]")


def select_user_name(user_id: SQLColumnExpression[Any]) -> ColumnElement[str]:
    return select(NamedUser.name).where(NamedUser.id == user_id).scalar_subquery()


def select_first_name(user_id: SQLColumnExpression[Any]) -> ColumnElement[str]:
    return func.split_part(select_user_name(user_id), " ", 1)


def extract_phone_digits(search: str) -> str:
    """Return the digits that `search` shares with an E.164 number, or "" if it is not a number."""
    if not PHONE_PATTERN.fullmatch(search):
        return ""
    digits = re.findall(r"\d", search.replace("(0)", ""))
    # E.164 has neither the trunk prefix 0 nor the international prefix 00.
    return "".join(str(unicodedata.digit(digit)) for digit in digits).lstrip("0")


def extract_name_words(search: str) -> list[str]:
    return IGNORED_NAME_CHARACTERS.sub("", unicodedata.normalize("NFKD", search)).split()


def build_user_search_condition(search: str) -> ColumnElement[bool]:
    """Match a phone number in any format, an email, or every word of a name in any order."""
    if phone_digits := extract_phone_digits(search):
        conditions = [User.phone.contains(phone_digits)]
    else:
        conditions = [User.email.icontains(search, autoescape=True)]
    if words := extract_name_words(search):
        conditions.append(
            and_(*(User.search_name.icontains(word, autoescape=True) for word in words))
        )
    return or_(*conditions)


def choose_user_order(search: str) -> Keyset:
    """In name order, a search would scan every name that sorts before its first match."""
    return NEWEST_FIRST if search else NAME_ORDER


async def list_users(session: AsyncSession, *, query: UserQuery) -> Page[UserRead]:
    """List the accounts that can sign in."""
    statement = select(*get_schema_columns(User, UserRead).values()).where(
        User.auth_subject.is_not(None)
    )
    if query.role:
        statement = statement.where(User.role.in_(query.role))
    if query.search:
        statement = statement.where(build_user_search_condition(query.search))
    return await choose_user_order(query.search).fetch_page(session, statement, UserRead, query)


async def list_engineers(session: AsyncSession, *, query: FullPageQuery) -> Page[EngineerRead]:
    return await NAME_ORDER.fetch_page(session, ENGINEER_STATEMENT, EngineerRead, query)
