import pytest


@pytest.fixture(params=["unit", "property"])
def record_path(request, unit):
    """Runs a test for `unit` and again for its property."""
    paths = {"unit": f"/units/{unit.id}", "property": f"/properties/{unit.property_id}"}
    return paths[request.param]
