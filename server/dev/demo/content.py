"""The invented people, addresses and services of the demo firm."""

from dataclasses import dataclass
from datetime import time

from coolside.models.property import UnitType
from coolside.models.service_type import Illustration
from coolside.models.user import Role


@dataclass(frozen=True)
class DemoService:
    name: str
    base_price: int
    visit_charge: int
    description: str
    work_notes: str


SERVICES = {
    Illustration.REPAIR: DemoService(
        name="AC repair",
        base_price=50_000,
        visit_charge=20_000,
        description="Leaking water. The living room unit drips down the wall after about an hour.",
        work_notes="Cleared the drain line and cleaned both filters. Ran 20 minutes with no leak.",
    ),
    Illustration.CLEAN: DemoService(
        name="Deep clean",
        base_price=69_900,
        visit_charge=20_000,
        description="There is a musty smell when it starts, and the airflow is weaker than before.",
        work_notes="Jet-washed the coils, blower and filters. The airflow is back to normal.",
    ),
    Illustration.GAS: DemoService(
        name="Gas refill",
        base_price=240_000,
        visit_charge=20_000,
        description="Not cooling. It runs all day and there is ice on the outdoor pipe.",
        work_notes="Resealed the flare joint, pressure-tested and recharged. Outlet air is 12 °C.",
    ),
    Illustration.INSTALL: DemoService(
        name="Installation",
        base_price=150_000,
        visit_charge=20_000,
        description="The new unit has been delivered. The outdoor unit goes on the balcony wall.",
        work_notes="Mounted both units, ran 3 m of piping, vacuumed the line and tested cooling.",
    ),
}
FOLLOW_UP_NOTES = "The fan motor has failed. A replacement is on order and needs a second visit."

SLOT_TIMES = [(time(9), time(11)), (time(11), time(13)), (time(14), time(16)), (time(16), time(18))]
SLOT_CAPACITY = 5

# The test login's subject, the name and the role.
ACCOUNTS = [
    ("customer", "Meera Rao", Role.CUSTOMER),
    ("dispatcher", "Kavya Menon", Role.DISPATCHER),
    ("manager", "Rohan Desai", Role.MANAGER),
    ("engineer", "Arun Kumar", Role.ENGINEER),
    ("engineer-2", "Divya Nair", Role.ENGINEER),
    ("engineer-3", "Imran Shah", Role.ENGINEER),
    ("engineer-4", "Joseph Mathew", Role.ENGINEER),
]

# The name, the address and its coordinates.
CUSTOMERS = [
    ("Ravi Iyer", "7 Sixth Cross, Koramangala", 12.9352, 77.6245),
    ("Priya Menon", "212 Twelfth Main, Indiranagar", 12.9719, 77.6412),
    ("Sara Thomas", "22 Palm Grove, Domlur", 12.9611, 77.6372),
    ("Kiran Das", "5 Wind Tunnel Road, Murugeshpalya", 12.9552, 77.6548),
    ("Farah Khan", "31 Kensington Road, Ulsoor", 12.9817, 77.6236),
    ("Anil Shetty", "90 Cambridge Road, Halasuru", 12.9698, 77.6268),
    ("Lakshmi Reddy", "18 Tenth Main, Jeevan Bima Nagar", 12.9667, 77.6573),
    ("Vikram Joshi", "3 Victoria Layout, Richmond Town", 12.9647, 77.6139),
    ("Neha Kulkarni", "66 Inner Ring Road, Ejipura", 12.9441, 77.6324),
    ("George Verghese", "11 Coles Road, Frazer Town", 12.9962, 77.6134),
    ("Tara Bhat", "40 Second Stage, CV Raman Nagar", 12.9855, 77.6639),
    ("Suresh Gowda", "27 Main Road, Kodihalli", 12.9601, 77.6481),
]

# The room, the brand, the type and the capacity in tons.
UNITS = [
    ("Living room", "Daikin", UnitType.SPLIT, 1.5),
    ("Main bedroom", "Voltas", UnitType.WINDOW, 1.0),
    ("Study", "LG", UnitType.CASSETTE, 2.0),
]
