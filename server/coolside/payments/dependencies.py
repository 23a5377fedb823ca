from typing import Annotated

from fastapi import Depends, Request

from coolside.payments.gateway import PaymentGateway
from coolside.payments.timeouts import TimeLimitedGateway

# The app abandons a call after 15 seconds, and one route can call the gateway several times.
ROUTE_TIMEOUT_SECONDS = 10


async def get_payment_gateway(request: Request) -> PaymentGateway:
    gateway = request.app.state.adapters.payment_gateway
    return TimeLimitedGateway(gateway, total_timeout_seconds=ROUTE_TIMEOUT_SECONDS)


AppGateway = Annotated[PaymentGateway, Depends(get_payment_gateway)]
