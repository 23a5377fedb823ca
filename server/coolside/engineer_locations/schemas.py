from uuid import UUID

from coolside.core.events import Location
from coolside.core.schemas import ApiModel, Coordinates


class RequestLocation(ApiModel):
    location: Location | None


class SharedJob(ApiModel):
    request_id: UUID
    destination: Coordinates


class LocationSharing(ApiModel):
    job: SharedJob | None


class LocationSharingUpdate(ApiModel):
    request_id: UUID


class EngineerLocationRead(Location):
    engineer_id: UUID
    request_id: UUID
