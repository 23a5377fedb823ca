"""Writes server/openapi.json, from which the app's API client is generated."""

import json
from pathlib import Path

from coolside.app import create_app
from coolside.core.openapi import build_openapi_document
from dev.adapters import create_dev_adapters
from dev.settings import DevSettings

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    settings = DevSettings()
    document = build_openapi_document(create_app(settings, create_dev_adapters(settings)))
    OUTPUT_PATH.write_text(json.dumps(document, indent=2) + "\n")
