"""The invented people, addresses and services of the demo firm."""

from coolside.models.property import UnitType
from coolside.models.service_type import Illustration
from coolside.models.user import Role

# The name, the base price and the visit charge.
SERVICES = {
    Illustration.REPAIR: ("AC repair", 50_000, 20_000),
    Illustration.CLEAN: ("Deep clean", 69_900, 20_000),
    Illustration.GAS: ("Gas refill", 240_000, 20_000),
    Illustration.INSTALL: ("Installation", 150_000, 20_000),
}
INACTIVE_SERVICES = {Illustration.INSPECT: ("Duct inspection", 90_000, 20_000)}

DESCRIPTIONS = {
    Illustration.REPAIR: "Leaking water. The living room unit drips down the wall after an hour.",
    Illustration.CLEAN: "There is a musty smell when it starts, and the airflow is weak.",
    Illustration.GAS: "Not cooling. It runs all day and there is ice on the outdoor pipe.",
    Illustration.INSTALL: "The new unit has been delivered. The outdoor unit goes on the balcony.",
    Illustration.CONTRACT: "Routine maintenance of all three units. Nothing is wrong with them.",
}
WORK_NOTES = {
    Illustration.REPAIR: "Cleared the drain line and cleaned the filters. No leak in 20 minutes.",
    Illustration.CLEAN: "Jet-washed the coils, blower and filters. The airflow is back to normal.",
    Illustration.GAS: "Resealed the flare joint, tested and recharged. The outlet air is at 12 °C.",
    Illustration.INSTALL: "Mounted both units, ran 3 m of piping, vacuumed the line and tested it.",
    Illustration.CONTRACT: "Washed the filters and coils, flushed the drains and checked the gas.",
}
FOLLOW_UP_NOTES = "The fan motor has failed. A replacement is on order and needs a second visit."
RATING_COMMENTS: dict[int | None, str] = {
    4: "Good work, though it took longer than I expected.",
    5: "Explained everything and left the room spotless.",
}

# The test login's subject, the name and the role.
ACCOUNTS = [
    ("customer", "Meera Rao", Role.CUSTOMER),
    ("dispatcher", "Kavya Menon", Role.DISPATCHER),
    ("manager", "Rohan Desai", Role.MANAGER),
    ("engineer", "Arun Kumar", Role.ENGINEER),
    ("engineer-2", "Divya Nair", Role.ENGINEER),
    ("engineer-3", "Imran Shah", Role.ENGINEER),
    ("engineer-4", "Joseph Mathew", Role.ENGINEER),
    ("engineer-5", "Sunil Pai", Role.ENGINEER),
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
# Customers who book by phone and have no account.
CALLER_NAMES = ("Anil Shetty", "George Verghese")

# The room, the brand, the type and the capacity in tons.
UnitRow = tuple[str, str, UnitType, float]
HOME_UNITS: list[UnitRow] = [
    ("Living room", "Daikin", UnitType.SPLIT, 1.5),
    ("Main bedroom", "Voltas", UnitType.WINDOW, 1.0),
    ("Study", "LG", UnitType.CASSETTE, 2.0),
]
STUDIO_UNITS: list[UnitRow] = [
    ("Front room", "Blue Star", UnitType.CASSETTE, 2.0),
    ("Back office", "Hitachi", UnitType.SPLIT, 1.0),
]
