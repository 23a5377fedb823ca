from dataclasses import dataclass
from datetime import date, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from coolside.models.contract import Contract
from dev.demo.firm import DemoFirm, DemoSite


@dataclass(frozen=True)
class DemoContracts:
    """The active contracts. `due` belongs to the `customer` login."""

    due: Contract
    ending: Contract
    new: Contract


async def create_contracts(session: AsyncSession, firm: DemoFirm, today: date) -> DemoContracts:
    async def create_contract(site: DemoSite, *, age_days: int, visits_used: int) -> Contract:
        contract = Contract(
            customer_id=site.property.owner_id,
            unit_ids=[unit.id for unit in site.units],
            start_date=today - timedelta(days=age_days),
            end_date=today + timedelta(days=364 - age_days),
            visits_included=4,
            visits_used=visits_used,
        )
        session.add(contract)
        await session.flush()
        return contract

    renewed_contract = await create_contract(firm.home, age_days=465, visits_used=4)
    await create_contract(firm.sites[6], age_days=380, visits_used=4)
    contracts = DemoContracts(
        ending=await create_contract(firm.sites[2], age_days=345, visits_used=3),
        due=await create_contract(firm.home, age_days=100, visits_used=1),
        new=await create_contract(firm.sites[4], age_days=20, visits_used=1),
    )
    contracts.due.renewed_from_id = renewed_contract.id
    return contracts
