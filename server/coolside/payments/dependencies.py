from typing import Annotated

from fastapi import Depends, Request

from coolside.payments.gateway import PaymentGateway


async def get_payment_gateway(request: Request) -> PaymentGateway:
    gateway: PaymentGateway = request.app.state.adapters.payment_gateway
    return gateway


AppGateway = Annotated[PaymentGateway, Depends(get_payment_gateway)]
