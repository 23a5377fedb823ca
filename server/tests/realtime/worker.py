"""One API worker, which serves the listening socket whose file descriptor is its argument."""

import socket
import sys

import uvicorn

from coolside.adapters import Adapters
from coolside.app import create_app
from coolside.main import UVICORN_OPTIONS
from dev.logging import configure_console_logging
from dev.settings import DevSettings

# No route that these tests call on a worker uses an adapter.
NO_ADAPTERS = Adapters(
    identity_verifier=None, payment_gateway=None, mail_sender=None, media_store=None
)

if __name__ == "__main__":
    configure_console_logging()
    config = uvicorn.Config(create_app(DevSettings(), NO_ADAPTERS), **UVICORN_OPTIONS)
    uvicorn.Server(config).run(sockets=[socket.socket(fileno=int(sys.argv[1]))])
