import asyncio
from codecs import BOM_UTF8
from collections.abc import AsyncIterator, Sequence
from hashlib import sha256

from fastapi.responses import StreamingResponse
from itsdangerous import BadData, URLSafeTimedSerializer

from coolside.auth.actor import Actor
from coolside.core.database import Database, get_record
from coolside.core.errors import ForbiddenError
from coolside.core.settings import Settings
from coolside.core.translations import Locale, load_catalog
from coolside.models.user import Role, User
from coolside.reports.export_tables import EXPORT_TABLES
from coolside.reports.schemas import ExportClaims, ExportCreate, ExportLink
from coolside.reports.spreadsheet import CsvEncoder

LINK_LIFETIME_SECONDS = 300


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


def create_serializer(settings: Settings) -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(
        settings.secret_key.get_secret_value(),
        salt="export",
        signer_kwargs={"digest_method": sha256},
    )


def create_export_link(settings: Settings, *, body: ExportCreate, actor: Actor) -> ExportLink:
    claims = ExportClaims(user_id=actor.id, **dict(body))
    token = create_serializer(settings).dumps(claims.model_dump(mode="json"))
    return ExportLink(url=f"{settings.public_base_url}/reports/exports?token={token}")


def verify_token(settings: Settings, token: str) -> ExportClaims:
    try:
        claims = create_serializer(settings).loads(token, max_age=LINK_LIFETIME_SECONDS)
    except BadData:
        raise ForbiddenError("token is invalid or has expired") from None
    return ExportClaims.model_validate(claims)


async def download_export(database: Database, settings: Settings, *, token: str) -> CsvResponse:
    export = verify_token(settings, token)
    async with database.open_session() as session:
        user = await get_record(session, User, export.user_id)
    if user.role is not Role.MANAGER or user.deletion_requested_at is not None:
        raise ForbiddenError(f"user_id={user.id} is no longer an active manager")
    file_name = f"{export.kind}_{export.from_date}_{export.to_date}.csv"
    return CsvResponse(
        generate_csv(database, settings, export, user.locale),
        headers={
            "Content-Disposition": f'attachment; filename="{file_name}"',
            "Cache-Control": "no-store",
        },
    )


async def generate_csv(
    database: Database, settings: Settings, export: ExportCreate, locale: Locale
) -> AsyncIterator[bytes]:
    """Read one day at a time, so an export holds neither the event loop nor a connection."""
    table = EXPORT_TABLES[export.kind]
    headings: dict[str, str] = load_catalog(locale, "reports")["columns"][export.kind]
    encoder = CsvEncoder(locale, region=settings.phone_region)

    def encode_day(rows: Sequence[object]) -> bytes:
        records = (table.build_cells(row, locale) for row in rows)
        return encoder.encode_rows([cells[column] for column in headings] for cells in records)

    # Without the byte order mark, Excel reads the file in a legacy encoding.
    yield BOM_UTF8 + encoder.encode_rows([headings.values()])
    for day in export.list_dates():
        async with database.open_session() as session:
            rows = await session.execute(table.select_rows(day))
        yield await asyncio.to_thread(encode_day, rows.all())
