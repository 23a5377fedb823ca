import ast
from pathlib import Path

import pytest

import coolside

PACKAGE_DIRECTORY = Path(coolside.__file__).parent
PACKAGE_NAMES = sorted(path.parent.name for path in PACKAGE_DIRECTORY.glob("*/__init__.py"))
LAYERS = [
    "core",
    "models",
    "auth",
    "realtime media service_types slots",
    "users properties notifications engineer_locations system",
    "contracts",
    "transitions",
    "payments",
    "service_requests",
    "dispatch job_map customers extra_charges reports account_deletion public_pages",
]
LAYER_INDEXES = {name: index for index, layer in enumerate(LAYERS) for name in layer.split()}


def find_imported_packages(package_name):
    return {
        node.module.split(".")[1]
        for path in (PACKAGE_DIRECTORY / package_name).rglob("*.py")
        for node in ast.walk(ast.parse(path.read_bytes()))
        if isinstance(node, ast.ImportFrom) and node.module.startswith("coolside.")
    }


@pytest.mark.parametrize("package_name", PACKAGE_NAMES)
def test_package_imports_only_from_earlier_layers(package_name):
    own_index = LAYER_INDEXES[package_name]
    earlier_names = {name for name, index in LAYER_INDEXES.items() if index < own_index}

    assert find_imported_packages(package_name) <= earlier_names | {package_name}
