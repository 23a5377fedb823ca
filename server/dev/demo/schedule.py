"""The demo firm's jobs, relative to today."""

from random import Random

from coolside.models.contract import Contract
from coolside.models.service_request import Outcome
from coolside.models.service_request import RequestStatus as Status
from coolside.models.service_type import Illustration as Service
from dev.demo.content import SERVICES, SLOT_TIMES
from dev.demo.firm import HISTORY_DAYS, DemoFirm
from dev.demo.jobs import DemoJob


def plan_past_jobs(firm: DemoFirm) -> list[DemoJob]:
    random = Random(1)
    return [
        DemoJob(
            site=random.choice(firm.sites),
            service=random.choice(list(SERVICES)),
            day_offset=day_offset,
            slot_index=job_index % len(SLOT_TIMES),
            status=Status.COMPLETED,
            engineer=random.choice(firm.engineers),
            unit_count=random.randint(1, 2),
            outcome=Outcome.FOLLOW_UP_REQUIRED if random.random() < 0.07 else Outcome.RESOLVED,
            rating=random.choice([5, 5, 5, 4, None]),
            arrival_minutes=random.randint(5, 128),
        )
        for day_offset in range(-HISTORY_DAYS, 0)
        for job_index in range(random.randint(2, 5))
    ]


def plan_current_jobs(firm: DemoFirm) -> list[DemoJob]:
    arun, divya, imran, joseph = firm.engineers
    sites = firm.sites
    unresolved = Outcome.FOLLOW_UP_REQUIRED
    return [
        DemoJob(sites[7], Service.CLEAN, -2, 1, Status.CANCELLED),
        DemoJob(sites[8], Service.REPAIR, -1, 2, Status.COMPLETED, divya, outcome=unresolved),
        DemoJob(sites[0], Service.REPAIR, -1, 3, Status.PENDING, unit_count=2),
        DemoJob(sites[9], Service.GAS, 0, 0, Status.COMPLETED, joseph, unit_count=2, rating=5),
        DemoJob(sites[10], Service.REPAIR, 0, 0, Status.IN_PROGRESS, divya),
        DemoJob(sites[7], Service.INSTALL, 0, 1, Status.ON_THE_WAY, joseph),
        DemoJob(sites[8], Service.CLEAN, 0, 1, Status.ASSIGNED, divya),
        DemoJob(sites[1], Service.CLEAN, 0, 1, Status.PENDING),
        DemoJob(sites[6], Service.GAS, 0, 2, Status.ASSIGNED, arun),
        DemoJob(sites[2], Service.CLEAN, 0, 2, Status.PENDING, unit_count=3),
        DemoJob(sites[3], Service.REPAIR, 0, 2, Status.PENDING),
        DemoJob(sites[4], Service.GAS, 0, 3, Status.PENDING),
        DemoJob(sites[5], Service.INSTALL, 0, 3, Status.ASSIGNED, arun, unit_count=2),
        DemoJob(sites[9], Service.CLEAN, 0, 3, Status.ASSIGNED, imran),
        DemoJob(sites[2], Service.REPAIR, 1, 0, Status.ASSIGNED, arun),
        DemoJob(sites[0], Service.CLEAN, 1, 1, Status.ASSIGNED, divya, unit_count=2),
        DemoJob(sites[3], Service.GAS, 1, 1, Status.ASSIGNED, imran),
        DemoJob(sites[5], Service.REPAIR, 1, 1, Status.PENDING),
        DemoJob(sites[10], Service.INSTALL, 1, 1, Status.PENDING),
        DemoJob(sites[4], Service.CLEAN, 2, 2, Status.ASSIGNED, arun),
        DemoJob(sites[1], Service.REPAIR, 2, 0, Status.PENDING_PAYMENT),
        DemoJob(sites[6], Service.INSTALL, 3, 3, Status.PENDING),
    ]


def plan_customer_jobs(firm: DemoFirm, contract: Contract) -> list[DemoJob]:
    """Return the jobs of the `customer` login."""
    arun, divya, imran, _ = firm.engineers
    home, studio = firm.home, firm.studio
    return [
        DemoJob(home, Service.CONTRACT, -85, 0, Status.COMPLETED, divya, 3, contract, rating=5),
        DemoJob(home, Service.CLEAN, -40, 2, Status.CANCELLED),
        DemoJob(home, Service.INSTALL, -20, 3, Status.CANCELLED, is_expired=True),
        DemoJob(studio, Service.GAS, -6, 1, Status.COMPLETED, arun),
        DemoJob(studio, Service.CLEAN, 0, 1, Status.ASSIGNED, arun),
        DemoJob(home, Service.REPAIR, 0, 0, Status.ON_THE_WAY, imran, unit_count=2),
    ]
