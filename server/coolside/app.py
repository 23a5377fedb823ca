import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import FastAPI

from coolside.account_deletion.router import router as account_deletion_router
from coolside.adapters import Adapters
from coolside.auth.router import router as auth_router
from coolside.contracts.router import router as contracts_router
from coolside.core.database import Database
from coolside.core.error_handlers import ErrorResponse, register_error_handlers
from coolside.core.middleware import MAX_BODY_BYTES, AccessLogMiddleware, BodyLimitMiddleware
from coolside.core.settings import Settings
from coolside.customers.router import router as customers_router
from coolside.dispatch.router import router as dispatch_router
from coolside.engineer_locations.router import router as engineer_locations_router
from coolside.extra_charges.router import router as extra_charges_router
from coolside.job_map.router import router as job_map_router
from coolside.media.router import router as media_router
from coolside.media.service import MAX_PHOTO_BYTES
from coolside.notifications.router import router as notifications_router
from coolside.payments.router import router as payments_router
from coolside.properties.router import router as properties_router
from coolside.public_pages.router import router as public_pages_router
from coolside.realtime.hub import EventHub
from coolside.realtime.listener import relay_events
from coolside.realtime.socket import EventSocketMiddleware
from coolside.reports.router import router as reports_router
from coolside.service_requests.router import router as service_requests_router
from coolside.service_types.router import router as service_types_router
from coolside.slots.router import router as slots_router
from coolside.system.router import router as system_router
from coolside.users.router import router as users_router

# Routes are matched in order: the busiest come first, and /payments/return precedes /payments/{id}.
ROUTERS = (
    service_requests_router,
    slots_router,
    engineer_locations_router,
    notifications_router,
    dispatch_router,
    job_map_router,
    properties_router,
    service_types_router,
    contracts_router,
    public_pages_router,
    payments_router,
    extra_charges_router,
    media_router,
    auth_router,
    users_router,
    customers_router,
    reports_router,
    account_deletion_router,
    system_router,
)


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    relay = asyncio.create_task(relay_events(app.state.settings.database_url, app.state.event_hub))
    yield
    relay.cancel()
    with suppress(asyncio.CancelledError):
        await relay
    await app.state.database.engine.dispose()


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    error_response = {"model": ErrorResponse, "description": "Error"}
    app = FastAPI(
        title="Coolside",
        version="1.0.0",
        lifespan=manage_lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": error_response, "5XX": error_response},
        separate_input_output_schemas=False,
        docs_url=None,
        redoc_url=None,
    )
    app.state.settings = settings
    app.state.adapters = adapters
    app.state.database = Database(settings)
    app.state.event_hub = EventHub()

    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware, {"/media": MAX_PHOTO_BYTES + MAX_BODY_BYTES})
    app.add_middleware(AccessLogMiddleware)
    app.add_middleware(EventSocketMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app
