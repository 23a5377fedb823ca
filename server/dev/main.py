"""The development API, with test logins, the test checkout and demo data."""

import asyncio
from typing import Annotated

import typer
from fastapi import APIRouter, FastAPI

from coolside.app import create_app
from coolside.core.database import exit_on_connection_error
from coolside.core.migrations import migrate_database
from coolside.core.settings import exit_on_invalid_settings
from coolside.main import serve_app
from dev.adapters import create_dev_adapters
from dev.databases import create_database_if_missing, drop_database
from dev.demo.loader import load_demo_data
from dev.logging import configure_console_logging
from dev.router import router
from dev.settings import DevSettings, get_data_directory
from dev.simulated_engineers import simulate_engineers


def create_dev_app() -> FastAPI:
    configure_console_logging()
    settings = DevSettings()
    app = create_app(settings, create_dev_adapters(settings))
    app.include_router(router)
    app.include_router(APIRouter(lifespan=simulate_engineers))
    return app


def start_server(
    reset: Annotated[bool, typer.Option(help="Drop the database first.")] = False,
    demo_data: Annotated[bool, typer.Option(help="Fill an empty database.")] = True,
    reload: Annotated[bool, typer.Option(help="Restart when the code changes.")] = True,
) -> None:
    with exit_on_invalid_settings():
        settings = DevSettings()
    with exit_on_connection_error(settings.database_url):
        if reset:
            drop_database(settings.database_url)
        create_database_if_missing(settings.database_url)
        migrate_database(settings.database_url)
    if demo_data:
        asyncio.run(load_demo_data(settings))
    print(f"API: {settings.public_base_url}")
    print(f"Mail: {get_data_directory(settings.database_url) / 'mail'}", flush=True)
    reload_directories = ["coolside", "dev"] if reload else None
    serve_app("dev.main:create_dev_app", reload=reload, reload_dirs=reload_directories)


if __name__ == "__main__":
    typer.run(start_server)
