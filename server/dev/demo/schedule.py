"""The demo firm's jobs, relative to the running slot."""

from random import Random

from coolside.models.service_request import Outcome
from coolside.models.service_request import RequestStatus as Status
from coolside.models.service_type import Illustration as Service
from dev.demo.content import SERVICES
from dev.demo.contracts import DemoContracts
from dev.demo.firm import DemoFirm
from dev.demo.jobs import DemoJob


def plan_past_jobs(firm: DemoFirm) -> list[DemoJob]:
    random = Random(1)
    return [
        DemoJob(
            site=random.choice(firm.sites),
            service=random.choice(list(SERVICES)),
            slot=slot,
            status=Status.COMPLETED,
            engineer=engineer,
            unit_count=random.randint(1, 2),
            outcome=Outcome.FOLLOW_UP_REQUIRED if random.random() < 0.07 else Outcome.RESOLVED,
            rating=random.choice([5, 5, 5, 4, None]),
            arrival_minutes=random.randint(5, 128),
        )
        # `plan_running_jobs` fills the slot that ended last.
        for slot in firm.slots.ended[:-1]
        for engineer in random.sample(firm.engineers, random.choice([0, 1, 1, 1, 1, 2]))
    ]


def plan_recent_jobs(firm: DemoFirm, contracts: DemoContracts) -> list[DemoJob]:
    """Return two contract visits, a failed refund, a job to follow up and an overdue job."""
    _, divya, imran, joseph, _ = firm.engineers
    sites, get_slot = firm.sites, firm.slots.get_past_slot
    return [
        DemoJob(
            sites[2],
            Service.CONTRACT,
            get_slot(age_days=75, index=1),
            Status.COMPLETED,
            imran,
            contract=contracts.ending,
        ),
        DemoJob(
            sites[4],
            Service.CONTRACT,
            get_slot(age_days=15, index=2),
            Status.COMPLETED,
            joseph,
            contract=contracts.new,
        ),
        DemoJob(
            sites[7],
            Service.CLEAN,
            get_slot(age_days=2, index=1),
            Status.CANCELLED,
            has_failed_refund=True,
        ),
        DemoJob(
            sites[8],
            Service.REPAIR,
            get_slot(age_days=1, index=2),
            Status.COMPLETED,
            divya,
            outcome=Outcome.FOLLOW_UP_REQUIRED,
            needs_follow_up=True,
        ),
        DemoJob(
            sites[0], Service.REPAIR, get_slot(age_days=1, index=3), Status.PENDING, unit_count=2
        ),
    ]


def plan_running_jobs(firm: DemoFirm) -> list[DemoJob]:
    """Return a job in each status of today's board. The last engineer is free to be assigned."""
    arun, divya, _, joseph, _ = firm.engineers
    sites, slot, previous_slot = firm.sites, firm.slots.running, firm.slots.ended[-1]
    is_first_slot_of_day = previous_slot.date < slot.date
    done_slot = slot if is_first_slot_of_day else previous_slot
    late_job = DemoJob(sites[4], Service.REPAIR, previous_slot, Status.PENDING)
    return [
        DemoJob(sites[9], Service.GAS, done_slot, Status.COMPLETED, arun, unit_count=2, rating=5),
        DemoJob(sites[10], Service.REPAIR, slot, Status.IN_PROGRESS, divya),
        DemoJob(sites[7], Service.INSTALL, slot, Status.ON_THE_WAY, joseph),
        DemoJob(sites[6], Service.GAS, slot, Status.ASSIGNED, arun),
        DemoJob(sites[1], Service.CLEAN, slot, Status.PENDING),
        *([] if is_first_slot_of_day else [late_job]),
    ]


def plan_upcoming_jobs(firm: DemoFirm) -> list[DemoJob]:
    arun, divya, imran, _, sunil = firm.engineers
    sites, slots = firm.sites, firm.slots.upcoming
    return [
        DemoJob(sites[8], Service.CLEAN, slots[0], Status.ASSIGNED, divya),
        DemoJob(sites[2], Service.CLEAN, slots[0], Status.PENDING, unit_count=3),
        DemoJob(sites[3], Service.REPAIR, slots[1], Status.PENDING),
        DemoJob(sites[4], Service.GAS, slots[2], Status.PENDING),
        DemoJob(sites[5], Service.INSTALL, slots[2], Status.ASSIGNED, arun, unit_count=2),
        DemoJob(sites[9], Service.CLEAN, slots[2], Status.ASSIGNED, sunil),
        DemoJob(sites[2], Service.REPAIR, slots[4], Status.ASSIGNED, arun),
        DemoJob(sites[0], Service.CLEAN, slots[4], Status.ASSIGNED, divya, unit_count=2),
        DemoJob(sites[5], Service.REPAIR, slots[4], Status.PENDING),
        DemoJob(sites[3], Service.GAS, slots[5], Status.ASSIGNED, imran),
        DemoJob(sites[10], Service.INSTALL, slots[5], Status.PENDING),
        DemoJob(sites[1], Service.REPAIR, slots[7], Status.PENDING_PAYMENT),
        DemoJob(sites[4], Service.CLEAN, slots[9], Status.ASSIGNED, arun),
        DemoJob(sites[6], Service.INSTALL, slots[11], Status.PENDING),
    ]


def plan_customer_jobs(firm: DemoFirm, contracts: DemoContracts) -> list[DemoJob]:
    """Return the jobs of the `customer` login."""
    arun, divya, imran, *_ = firm.engineers
    home, studio, get_slot = firm.home, firm.studio, firm.slots.get_past_slot
    return [
        DemoJob(
            home,
            Service.CONTRACT,
            get_slot(age_days=85, index=0),
            Status.COMPLETED,
            divya,
            contract=contracts.due,
            rating=5,
        ),
        DemoJob(home, Service.CLEAN, get_slot(age_days=40, index=2), Status.CANCELLED),
        DemoJob(
            home, Service.INSTALL, get_slot(age_days=20, index=3), Status.CANCELLED, is_expired=True
        ),
        DemoJob(studio, Service.GAS, get_slot(age_days=6, index=1), Status.COMPLETED, arun),
        DemoJob(studio, Service.CLEAN, firm.slots.upcoming[1], Status.ASSIGNED, arun),
        DemoJob(home, Service.REPAIR, firm.slots.running, Status.ON_THE_WAY, imran, unit_count=2),
    ]
