"""Prints the OpenAPI document, from which the app's API module is generated."""

import json
from pathlib import Path
from tempfile import TemporaryDirectory

from sambung.app import create_app
from sambung.clock import SystemClock
from sambung.config import Config
from sambung.context import create_context

if __name__ == "__main__":
    with TemporaryDirectory() as data_directory:
        context = create_context(Config(data_directory=Path(data_directory)), SystemClock())
        print(json.dumps(create_app(context).openapi(), indent=2))
