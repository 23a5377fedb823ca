from coolside.auth.actor import DISPATCH_ROLES
from coolside.core.errors import ConflictError, ForbiddenError
from coolside.models.service_request import RequestStatus
from coolside.models.user import Role

# The roles that may make each transition. One with no roles is made only by the server.
ALLOWED_TRANSITIONS: dict[tuple[RequestStatus, RequestStatus], tuple[Role, ...]] = {
    (RequestStatus.PENDING_PAYMENT, RequestStatus.PENDING): (),
    (RequestStatus.PENDING_PAYMENT, RequestStatus.CANCELLED): (),
    (RequestStatus.PENDING, RequestStatus.ASSIGNED): DISPATCH_ROLES,
    (RequestStatus.PENDING, RequestStatus.CANCELLED): (Role.CUSTOMER, *DISPATCH_ROLES),
    (RequestStatus.ASSIGNED, RequestStatus.CANCELLED): (Role.CUSTOMER, *DISPATCH_ROLES),
    (RequestStatus.ASSIGNED, RequestStatus.ON_THE_WAY): (Role.ENGINEER,),
    (RequestStatus.ON_THE_WAY, RequestStatus.IN_PROGRESS): (Role.ENGINEER,),
    (RequestStatus.IN_PROGRESS, RequestStatus.COMPLETED): (Role.ENGINEER,),
}


class InvalidTransitionError(ConflictError):
    code = "invalid_transition"


def list_allowed_transitions(status: RequestStatus, role: Role) -> list[RequestStatus]:
    return [
        to_status
        for (from_status, to_status), roles in ALLOWED_TRANSITIONS.items()
        if from_status is status and role in roles
    ]


def check_transition(
    from_status: RequestStatus, to_status: RequestStatus, role: Role | None
) -> None:
    """`role` is None for a transition that the server makes."""
    roles = ALLOWED_TRANSITIONS.get((from_status, to_status))
    if roles is None or (role is not None and not roles):
        raise InvalidTransitionError(f"status={from_status} cannot change to status={to_status}")
    if role is not None and role not in roles:
        raise ForbiddenError(f"role={role} may not change status={from_status} to {to_status}")
