import argparse

import uvicorn

from sambung.app import create_app
from sambung.clock import SystemClock
from sambung.config import Config
from sambung.context import create_context
from sambung.migrations.runner import migrate_database


def main() -> None:
    parser = argparse.ArgumentParser(prog="sambung")
    commands = parser.add_subparsers(required=True)
    serve_parser = commands.add_parser("serve", help="migrate the database, then serve the API")
    serve_parser.add_argument("--host", default="127.0.0.1")
    serve_parser.add_argument("--port", type=int, default=8000)
    arguments = parser.parse_args()

    context = create_context(Config(), SystemClock())
    migrate_database(context.database.engine)
    uvicorn.run(create_app(context), host=arguments.host, port=arguments.port)
