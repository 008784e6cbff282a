import argparse
import sqlite3
import sys
from collections.abc import Sequence
from pathlib import Path

from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from sambung import commands
from sambung.config import Config
from sambung.errors import ApiError, OperatorError
from sambung.request_log import configure_logging

MAX_PORT = 65535
INTERRUPTED_EXIT_CODE = 130


def parse_port(text: str) -> int:
    if not text.isdecimal() or not 1 <= int(text) <= MAX_PORT:
        raise argparse.ArgumentTypeError(f"expected a number from 1 to {MAX_PORT}, got {text!r}")
    return int(text)


def add_credential_arguments(parser: argparse.ArgumentParser) -> None:
    parser.add_argument("username", metavar="USERNAME")
    parser.add_argument(
        "--password-stdin", action="store_true", help="read the password from standard input"
    )


def create_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(
        prog="sambung", description="The Sambung server. SAMBUNG_* variables configure it."
    )
    subparsers = parser.add_subparsers(required=True, metavar="COMMAND")

    command = subparsers.add_parser("serve", help="migrate the database, then serve the API")
    command.add_argument("--host", default="127.0.0.1", help="default: %(default)s")
    command.add_argument("--port", type=parse_port, default=8000, help="default: %(default)s")
    command.set_defaults(run=commands.run_serve)

    command = subparsers.add_parser("create-admin", help="create an administrator account")
    add_credential_arguments(command)
    command.add_argument("--name", help="the display name; default: the username")
    command.set_defaults(run=commands.run_create_admin)

    command = subparsers.add_parser("reset-password", help="set the password of any account")
    add_credential_arguments(command)
    command.set_defaults(run=commands.run_reset_password)

    command = subparsers.add_parser("create-backup", help="write database, photos and key to FILE")
    command.add_argument("file", metavar="FILE", type=Path)
    command.set_defaults(run=commands.run_create_backup)

    command = subparsers.add_parser("restore-backup", help="restore FILE; stop the server first")
    command.add_argument("file", metavar="FILE", type=Path)
    command.add_argument("--overwrite", action="store_true", help="replace existing data")
    command.set_defaults(run=commands.run_restore_backup)
    return parser


def describe_validation_error(error: ValidationError) -> str:
    """Name each invalid argument or variable, without its value, which may be a password."""
    descriptions = []
    for item in error.errors():
        message = item["msg"].removeprefix("Value error, ")
        if item["loc"]:
            name = str(item["loc"][0])
            if error.title == Config.__name__:
                name = f"SAMBUNG_{name.upper()}"
            message = f"{name}: {message}"
        descriptions.append(message)
    return "; ".join(descriptions)


def main(argv: Sequence[str] | None = None) -> None:
    arguments = create_parser().parse_args(argv)
    configure_logging()
    try:
        arguments.run(arguments, Config())
    except ValidationError as error:
        sys.exit(f"sambung: {describe_validation_error(error)}")
    except (DBAPIError, sqlite3.Error) as error:
        sys.exit(f"sambung: Database error: {getattr(error, 'orig', error)}")
    except (OperatorError, ApiError, OSError) as error:
        sys.exit(f"sambung: {error}")
    except (KeyboardInterrupt, EOFError):
        sys.exit(INTERRUPTED_EXIT_CODE)
