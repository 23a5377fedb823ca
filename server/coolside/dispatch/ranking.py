"""Which engineer suits a job. Assign and auto-assign both use this order."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import time
from math import cos, dist, radians, sin
from typing import NamedTuple
from uuid import UUID

from coolside.dispatch.schemas import EngineerFit

EARTH_RADIUS_METERS = 6_371_000
# Distances that the app displays as equal are equal, so the job count decides between them.
DISTANCE_STEP_METERS = 100

Point = tuple[float, float, float]


def convert_to_point(lat: float, lng: float) -> Point:
    """Return Earth-centred coordinates in meters, between which distance is Euclidean."""
    axis_distance = EARTH_RADIUS_METERS * cos(radians(lat))
    return (
        axis_distance * cos(radians(lng)),
        axis_distance * sin(radians(lng)),
        EARTH_RADIUS_METERS * sin(radians(lat)),
    )


@dataclass(frozen=True)
class Visit:
    start_time: time
    end_time: time
    point: Point


class FitScore(NamedTuple):
    """Compared in field order; lower is better."""

    overlap_count: int
    distance_meters: int
    job_count: int


@dataclass
class EngineerSchedule:
    """One engineer's visits on one day."""

    engineer_id: UUID
    engineer_name: str
    office_point: Point
    visits: list[Visit] = field(default_factory=list)

    def count_overlaps(self, start_time: time, end_time: time) -> int:
        return sum(
            visit.start_time < end_time and start_time < visit.end_time for visit in self.visits
        )

    def score_visit(self, visit: Visit) -> FitScore:
        points = [other_visit.point for other_visit in self.visits] or [self.office_point]
        distance_meters = min(dist(point, visit.point) for point in points)
        return FitScore(
            overlap_count=self.count_overlaps(visit.start_time, visit.end_time),
            distance_meters=round(distance_meters / DISTANCE_STEP_METERS) * DISTANCE_STEP_METERS,
            job_count=len(self.visits),
        )

    def describe_fit(self, visit: Visit) -> EngineerFit:
        score = self.score_visit(visit)
        return EngineerFit(
            id=self.engineer_id,
            name=self.engineer_name,
            job_count=score.job_count,
            is_busy=score.overlap_count > 0,
            distance_meters=score.distance_meters,
            booked_start_times=sorted({other_visit.start_time for other_visit in self.visits}),
        )


def rank_schedules(schedules: Iterable[EngineerSchedule], visit: Visit) -> list[EngineerSchedule]:
    return sorted(schedules, key=lambda schedule: schedule.score_visit(visit))


def distribute_visits(
    schedules: list[EngineerSchedule], visits: Iterable[Visit]
) -> list[EngineerFit]:
    """Add each visit in turn to the best of `schedules`, and return the fit of each choice."""
    fits = []
    for visit in visits:
        best_schedule = rank_schedules(schedules, visit)[0]
        fits.append(best_schedule.describe_fit(visit))
        best_schedule.visits.append(visit)
    return fits
