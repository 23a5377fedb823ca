import gc
import os
from contextlib import AsyncExitStack

import httpx
import pytest

from coolside.adapters import Adapters
from coolside.app import create_app
from coolside.auth.identity import OidcIdentityVerifier
from coolside.media.store import DirectoryMediaStore
from coolside.models.user import Role, User
from dev.databases import drop_database, replace_database_name
from dev.demo.loader import load_demo_data
from dev.identity import TEST_PROVIDER
from dev.logging import configure_console_logging
from dev.settings import DevSettings
from dev.simulated_engineers import move_engineers
from tests.databases import create_test_database, delete_test_rows
from tests.factories import create_session_token, create_unit, create_user
from tests.fakes.mail_sender import FakeMailSender
from tests.fakes.payment_gateway import FakePaymentGateway
from tests.helpers import list_records

BASE_URL = "http://api.test"


class IsolatedSettings(DevSettings):
    """The demo firm's settings, unaffected by the developer's environment."""

    @classmethod
    def settings_customise_sources(cls, settings_cls, init_settings, **other_sources):
        return (init_settings,)


def pytest_configure():
    configure_console_logging()


def pytest_collection_finish():
    # With the defaults, the collector keeps scanning the imported modules and the collected tests.
    gc.freeze()
    gc.set_threshold(50_000)


@pytest.fixture(scope="session")
def base_settings():
    environment = DevSettings()
    database_url = replace_database_name(environment.database_url, f"coolside_test_{os.getpid()}")
    create_test_database(database_url)
    yield IsolatedSettings(
        database_url=database_url, redis_url=environment.redis_url, public_base_url=BASE_URL
    )
    drop_database(database_url)


@pytest.fixture
def settings(base_settings, tmp_path):
    """A test may assign to the fields of this copy; the app reads the same object."""
    return base_settings.model_copy(update={"media_directory": tmp_path / "media"})


@pytest.fixture
def gateway(tmp_path):
    return FakePaymentGateway(tmp_path / "gateway", base_url=BASE_URL)


@pytest.fixture
def mail_sender():
    return FakeMailSender()


@pytest.fixture
def adapters(settings, gateway, mail_sender):
    return Adapters(
        identity_verifier=OidcIdentityVerifier([TEST_PROVIDER]),
        payment_gateway=gateway,
        mail_sender=mail_sender,
        media_store=DirectoryMediaStore(settings.media_directory),
    )


@pytest.fixture(scope="session")
async def shared_app(base_settings):
    """Building the routes is slow, so tests share one app and replace its state."""
    app = create_app(base_settings, adapters=None)
    yield app
    await app.state.database.engine.dispose()


@pytest.fixture
async def database(shared_app):
    await delete_test_rows(shared_app.state.database)
    return shared_app.state.database


@pytest.fixture
def app(shared_app, database, settings, adapters):
    shared_app.state.settings = settings
    shared_app.state.adapters = adapters
    return shared_app


@pytest.fixture
async def session(database):
    async with database.open_session() as session:
        yield session


@pytest.fixture
async def create_client(app, session, settings):
    """Return a function that opens an API client, signed in as `user` if one is given."""
    async with AsyncExitStack() as stack:

        async def open_client(user=None):
            client = httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url=BASE_URL)
            if user is not None:
                token = await create_session_token(session, settings, user)
                client.headers["Authorization"] = f"Bearer {token}"
            return await stack.enter_async_context(client)

        yield open_client


@pytest.fixture
async def customer(session):
    return await create_user(session, name="Meera Rao")


@pytest.fixture
async def dispatcher(session):
    return await create_user(session, name="Kavya Menon", role=Role.DISPATCHER)


@pytest.fixture
async def engineer(session):
    return await create_user(session, name="Arun Kumar", role=Role.ENGINEER)


@pytest.fixture
async def manager(session):
    return await create_user(session, name="Rohan Desai", role=Role.MANAGER)


@pytest.fixture
async def unit(session, customer):
    return await create_unit(session, owner=customer)


@pytest.fixture
async def anonymous_client(create_client):
    return await create_client()


@pytest.fixture
async def customer_client(create_client, customer):
    return await create_client(customer)


@pytest.fixture
async def dispatcher_client(create_client, dispatcher):
    return await create_client(dispatcher)


@pytest.fixture
async def engineer_client(create_client, engineer):
    return await create_client(engineer)


@pytest.fixture
async def manager_client(create_client, manager):
    return await create_client(manager)


@pytest.fixture
def load_demo_firm(session, settings, create_client):
    """Return a function that loads the demo data, and returns each role's client by role."""

    async def load_firm():
        await load_demo_data(settings)
        await move_engineers(session, settings, remaining_fraction=1)
        users = {user.auth_subject: user for user in await list_records(session, User)}
        return {role: await create_client(users[f"test:{role}"]) for role in Role}

    return load_firm
