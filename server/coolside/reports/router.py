from typing import Annotated

from fastapi import APIRouter, Query, Request

from coolside.auth.dependencies import ManagerActor
from coolside.core.dependencies import AppSettings, DatabaseSession
from coolside.reports import exports, figures, overview
from coolside.reports.exports import CsvResponse
from coolside.reports.schemas import (
    ExportCreate,
    ExportLink,
    FirmOverview,
    Report,
    ReportPeriod,
)

router = APIRouter(tags=["reports"])


@router.get("/reports")
async def get_report(
    period: Annotated[ReportPeriod, Query()], actor: ManagerActor, session: DatabaseSession
) -> Report:
    return await figures.get_report(session, period=period)


# The app refetches by tag, so the route has the tag of every resource that it counts.
@router.get(
    "/reports/overview",
    tags=[
        "account-deletion",
        "contracts",
        "extra-charges",
        "payments",
        "service-types",
        "slots",
        "users",
    ],
)
async def get_firm_overview(
    actor: ManagerActor, session: DatabaseSession, settings: AppSettings
) -> FirmOverview:
    """What the firm has still to set up, and what waits for a manager."""
    return await overview.get_firm_overview(session, settings)


@router.post("/reports/exports")
async def create_export_link(
    body: ExportCreate, actor: ManagerActor, settings: AppSettings
) -> ExportLink:
    return exports.create_export_link(settings, body=body, actor=actor)


@router.get("/reports/exports", response_class=CsvResponse)
async def download_export(token: str, request: Request, settings: AppSettings) -> CsvResponse:
    return await exports.download_export(request.app.state.database, settings, token=token)
