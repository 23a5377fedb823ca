from contextlib import AsyncExitStack

import pytest

from tests.factories import create_session_token
from tests.production import run_api_worker
from tests.realtime.sockets import subscribe_to_events


@pytest.fixture(scope="package")
def worker_address(base_settings, tmp_path_factory):
    """The API clients call the app in the test process, so each event crosses processes."""
    with run_api_worker(base_settings, log_directory=tmp_path_factory.mktemp("api")) as address:
        yield address


@pytest.fixture
async def open_socket(worker_address, session, settings):
    """Return a function that opens a ready socket for `user`, by default in a new session."""
    async with AsyncExitStack() as stack:

        async def open_user_socket(user, token=None):
            token = token or await create_session_token(session, settings, user)
            return await stack.enter_async_context(await subscribe_to_events(worker_address, token))

        yield open_user_socket
