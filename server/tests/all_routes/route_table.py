"""Every route, with who may call it and a valid call. `$name` is a value from `records`."""

import json
from dataclasses import dataclass, field
from pathlib import Path

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
LIST_PATHS = [
    path
    for path, item in OPENAPI["paths"].items()
    if any(parameter["name"] == "limit" for parameter in item.get("get", {}).get("parameters", []))
]

# `customer` owns the records, and `engineer` is assigned to the request.
OWNER = {"customer"}
ASSIGNEE = {"engineer"}
MANAGER = {"manager"}
CUSTOMERS = OWNER | {"other_customer"}
ENGINEERS = ASSIGNEE | {"other_engineer"}
OFFICE = MANAGER | {"dispatcher"}
SIGNED_IN = CUSTOMERS | ENGINEERS | OFFICE
EVERYONE = SIGNED_IN | {"anonymous"}
# Only a signature opens these routes, and the table's calls carry none.
SIGNATURE_ONLY = set()


@dataclass(frozen=True)
class Route:
    allowed_callers: set
    # The values of the path parameters, in order.
    path: list = field(default_factory=list)
    body: dict | None = None
    query: dict = field(default_factory=dict)
    request_status: str = "assigned"


QUOTE = {"serviceTypeId": "$service_type", "unitIds": ["$unit"]}
BOOKING = QUOTE | {"slotId": "$slot", "description": "It is leaking.", "expectedTotal": 700}
SLOT_TIMES = {"startTime": "18:00", "endTime": "19:00", "capacity": 2}
PERIOD = {"fromDate": "$date", "toDate": "$date"}
TIME_OFF = PERIOD | {"engineerId": "$engineer"}
PROPERTY = {"ownerId": "$customer", "label": "Shop", "addressText": "1 Road", "lat": 1, "lng": 2}
UNIT = {"propertyId": "$property", "brand": "LG", "unitType": "split", "roomLabel": "Study"}
CONTRACT = {
    "customerId": "$customer",
    "unitIds": ["$unit"],
    "startDate": "$date",
    "visitsIncluded": 4,
}
ASSIGNMENT = {
    "requestId": "$request",
    "engineerId": "$other_engineer",
    "expectedSlotId": "$request_slot",
    "expectedEngineerId": "$engineer",
    "canOverlap": False,
}

ROUTES = {
    "GET /config": Route(EVERYONE),
    "GET /health": Route(EVERYONE),
    "GET /ready": Route(EVERYONE),
    "GET /help": Route(EVERYONE),
    "GET /privacy": Route(EVERYONE),
    "GET /account-deletion": Route(EVERYONE),
    "GET /payments/return": Route(EVERYONE),
    "GET /receipts/{id}": Route(SIGNATURE_ONLY, ["$request"]),
    "GET /media/{key}": Route(SIGNATURE_ONLY, ["0" * 32]),
    "POST /media": Route(SIGNED_IN),
    # Accounts
    "POST /auth/session": Route(EVERYONE, body={"identityToken": "$identity_token"}),
    "DELETE /auth/session": Route(SIGNED_IN),
    "GET /me": Route(SIGNED_IN),
    "PATCH /me": Route(SIGNED_IN, body={"name": "Asha"}),
    "POST /me/link": Route(CUSTOMERS, body={"code": "AAAA-AAAA"}),
    "POST /me/deletion": Route(SIGNED_IN, body={}),
    "DELETE /me/deletion": Route(SIGNED_IN),
    "GET /users": Route(MANAGER),
    "PUT /users/{id}/role": Route(MANAGER, ["$other_customer"], {"role": "engineer"}),
    "GET /engineers": Route(OFFICE),
    "GET /deletion-requests": Route(MANAGER),
    "PUT /deletion-requests/{userId}": Route(MANAGER, ["$caller"]),
    "DELETE /deletion-requests/{userId}": Route(MANAGER, ["$caller"]),
    "POST /deletion-requests/{userId}/process": Route(MANAGER, ["$caller"]),
    "GET /customers": Route(OFFICE),
    "POST /customers": Route(OFFICE, body={"name": "Asha", "phone": "+919845000000"}),
    "GET /customers/{id}": Route(OFFICE, ["$customer"]),
    "PATCH /customers/{id}": Route(OFFICE, ["$caller"], {"name": "Asha"}),
    "POST /customers/{id}/link-code": Route(OFFICE, ["$caller"]),
    "GET /notifications": Route(SIGNED_IN),
    "GET /notifications/unread-count": Route(SIGNED_IN),
    "POST /notifications/read": Route(SIGNED_IN),
    "POST /notifications/{id}/read": Route(OWNER, ["$notification"]),
    # Properties
    "GET /properties": Route(OWNER | OFFICE, query={"ownerId": "$customer"}),
    "POST /properties": Route(OWNER | OFFICE, body=PROPERTY),
    "GET /properties/{id}": Route(OWNER | OFFICE, ["$property"]),
    "PATCH /properties/{id}": Route(OWNER | OFFICE, ["$property"], {"label": "Shop"}),
    "DELETE /properties/{id}": Route(OWNER | OFFICE, ["$property"]),
    "GET /units": Route(OWNER | OFFICE, query={"propertyId": "$property"}),
    "POST /units": Route(OWNER | OFFICE, body=UNIT),
    "GET /units/{id}": Route(OWNER | OFFICE, ["$unit"]),
    "PATCH /units/{id}": Route(OWNER | OFFICE, ["$unit"], {"brand": "LG"}),
    "DELETE /units/{id}": Route(OWNER | OFFICE, ["$unit"]),
    # Services and slots
    "GET /service-types": Route(SIGNED_IN),
    "POST /service-types": Route(MANAGER, body={"name": "Audit", "basePrice": 1, "visitCharge": 0}),
    "GET /service-types/{id}": Route(SIGNED_IN, ["$service_type"]),
    "PATCH /service-types/{id}": Route(MANAGER, ["$service_type"], {"basePrice": 1}),
    "GET /slots": Route(CUSTOMERS | OFFICE),
    "POST /slots": Route(MANAGER, body=SLOT_TIMES | {"date": "$date"}),
    "GET /slots/{id}": Route(SIGNED_IN, ["$slot"]),
    "PATCH /slots/{id}": Route(MANAGER, ["$slot"], {"capacity": 3}),
    "DELETE /slots/{id}": Route(MANAGER, ["$slot"]),
    "GET /slot-template": Route(MANAGER),
    "PUT /slot-template": Route(MANAGER, body={"entries": [SLOT_TIMES | {"weekday": 0}]}),
    "GET /closed-dates": Route(OFFICE),
    "PUT /closed-dates/{date}": Route(MANAGER, ["$date"]),
    "DELETE /closed-dates/{date}": Route(MANAGER, ["$date"]),
    # Contracts
    "GET /contracts": Route(CUSTOMERS | OFFICE),
    "POST /contracts": Route(MANAGER, body=CONTRACT),
    "GET /contracts/{id}": Route(OWNER | OFFICE, ["$contract"]),
    "PATCH /contracts/{id}": Route(MANAGER, ["$contract"], {"visitsIncluded": 6}),
    "POST /contracts/{id}/cancellation": Route(MANAGER, ["$contract"]),
    "POST /contracts/{id}/renewal": Route(MANAGER, ["$contract"]),
    # Requests
    "POST /quotes": Route(OWNER | OFFICE, body=QUOTE),
    "GET /requests": Route(SIGNED_IN),
    "POST /requests": Route(OWNER | OFFICE, body=BOOKING),
    "GET /requests/{id}": Route(OWNER | ASSIGNEE | OFFICE, ["$request"]),
    "POST /requests/{id}/status": Route(OWNER | OFFICE, ["$request"], {"status": "cancelled"}),
    "PUT /requests/{id}/slot": Route(OWNER | OFFICE, ["$request"], {"slotId": "$slot"}),
    "PUT /requests/{id}/engineer": Route(OFFICE, ["$request"], {"engineerId": "$other_engineer"}),
    "POST /requests/{id}/rating": Route(
        OWNER, ["$request"], {"rating": 5}, request_status="completed"
    ),
    "POST /requests/{id}/follow-up-dismissal": Route(OFFICE, ["$request"]),
    "GET /engineer/jobs": Route(ENGINEERS),
    "GET /engineer/job-counts": Route(ENGINEERS),
    # Locations
    "POST /engineer/location": Route(
        ENGINEERS, body={"lat": 1, "lng": 2}, request_status="on_the_way"
    ),
    "GET /engineer/location-sharing": Route(ENGINEERS, request_status="on_the_way"),
    "PUT /engineer/location-sharing": Route(
        ASSIGNEE, body={"requestId": "$request"}, request_status="on_the_way"
    ),
    "GET /requests/{id}/location": Route(OWNER | ASSIGNEE | OFFICE, ["$request"]),
    "GET /engineer-locations": Route(OFFICE),
    "GET /map/jobs": Route(OFFICE),
    # Dispatch
    "GET /dispatch/summary": Route(OFFICE),
    "GET /dispatch/jobs": Route(OFFICE),
    "GET /dispatch/jobs/{id}/ranking": Route(OFFICE, ["$request"]),
    "GET /dispatch/proposal": Route(OFFICE, query={"date": "$date"}, request_status="pending"),
    "POST /dispatch/assignments": Route(OFFICE, body={"assignments": [ASSIGNMENT]}),
    "GET /time-off": Route(OFFICE),
    "POST /time-off": Route(OFFICE, body=TIME_OFF),
    "POST /time-off/capacity-reduction": Route(OFFICE, body=TIME_OFF),
    "DELETE /engineers/{id}/time-off/{date}": Route(OFFICE, ["$engineer", "$date"]),
    # Reports
    "GET /reports": Route(MANAGER, query=PERIOD, request_status="completed"),
    "GET /reports/overview": Route(MANAGER),
    "POST /reports/exports": Route(MANAGER, body=PERIOD | {"kind": "jobs"}),
    "GET /reports/exports": Route(SIGNATURE_ONLY, query={"token": "unsigned"}),
    # Money
    "POST /requests/{id}/payments": Route(OWNER | OFFICE, ["$request"], {}),
    "POST /requests/{id}/manual-payments": Route(
        ASSIGNEE | OFFICE, ["$request"], {"method": "cash", "extraChargeId": "$extra_charge"}
    ),
    "POST /payments/webhook": Route(SIGNATURE_ONLY),
    "GET /payments/{id}": Route(OWNER | OFFICE, ["$payment"]),
    "POST /payments/{id}/refunds": Route(
        MANAGER, ["$payment"], {"amount": 1}, request_status="completed"
    ),
    "GET /refunds": Route(MANAGER),
    "POST /refunds/{id}/retry": Route(MANAGER, ["$refund"]),
    "POST /refunds/{id}/confirmation": Route(MANAGER, ["$refund"]),
    "POST /requests/{id}/extra-charges": Route(
        ASSIGNEE,
        ["$request"],
        {"lines": [{"label": "Pipe", "unitPrice": 450}]},
        request_status="in_progress",
    ),
    "GET /extra-charges": Route(OFFICE),
    "POST /extra-charges/{id}/decision": Route(OWNER, ["$extra_charge"], {"status": "approved"}),
    "POST /extra-charges/{id}/withdrawal": Route(
        ASSIGNEE | OFFICE, ["$extra_charge"], request_status="in_progress"
    ),
}
