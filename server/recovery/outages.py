"""A gateway and an SMTP server that time out while an outage file exists."""

import asyncio
from pathlib import Path
from socketserver import StreamRequestHandler, ThreadingTCPServer
from uuid import UUID

from coolside.core.settings import Settings
from coolside.models.payment import RefundStatus
from coolside.payments.gateway import Checkout, CheckoutOrder, CheckoutState, GatewayError
from tests.fakes.payment_gateway import FakePaymentGateway

GATEWAY_TIMEOUT_SECONDS = 4


def get_outage_path(settings: Settings) -> Path:
    return settings.media_directory.with_name("outage")


class TimingOutGateway(FakePaymentGateway):
    """Applies each call and then loses its response, which is the hardest kind of timeout."""

    def __init__(self, settings: Settings) -> None:
        directory = settings.media_directory.with_name("gateway")
        super().__init__(directory, base_url=settings.public_base_url)
        self._outage_path = get_outage_path(settings)

    async def create_checkout(self, order: CheckoutOrder) -> Checkout:
        checkout = await super().create_checkout(order)
        await self._time_out_during_outage()
        return checkout

    async def get_checkout_state(self, session_id: str) -> CheckoutState:
        await self._time_out_during_outage()
        return await super().get_checkout_state(session_id)

    async def create_refund(
        self, *, refund_id: UUID, payment_reference: str, amount: int, currency: str
    ) -> RefundStatus:
        status = await super().create_refund(
            refund_id=refund_id,
            payment_reference=payment_reference,
            amount=amount,
            currency=currency,
        )
        await self._time_out_during_outage()
        return status

    async def _time_out_during_outage(self) -> None:
        if self._outage_path.exists():
            await asyncio.sleep(GATEWAY_TIMEOUT_SECONDS)
            raise GatewayError(f"no response: timeout_seconds={GATEWAY_TIMEOUT_SECONDS}")


def create_gateway() -> TimingOutGateway:
    return TimingOutGateway(Settings())


def create_smtp_server(settings: Settings) -> ThreadingTCPServer:
    class SmtpHandler(StreamRequestHandler):
        def handle(self) -> None:
            if get_outage_path(settings).exists():
                self.rfile.read()
                return
            self.wfile.write(b"220 ready\r\n")
            for line in self.rfile:
                command = line[:4].upper()
                if command == b"DATA":
                    self.wfile.write(b"354 continue\r\n")
                    while self.rfile.readline() not in (b".\r\n", b""):
                        pass
                self.wfile.write(b"221 closing\r\n" if command == b"QUIT" else b"250 ok\r\n")

    server = ThreadingTCPServer(("127.0.0.1", 0), SmtpHandler)
    server.daemon_threads = True
    return server
