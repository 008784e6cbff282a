"""The subcommands of `sambung`. Each takes the parsed arguments and the configuration."""

import sys
from argparse import Namespace
from collections.abc import Iterator
from contextlib import contextmanager
from getpass import getpass

from pydantic import TypeAdapter, ValidationError
from sqlalchemy import select

from sambung.auth.passwords import (
    MAX_PASSWORD_LENGTH,
    MIN_PASSWORD_LENGTH,
    NewPassword,
    hash_password,
)
from sambung.backups.archive import create_backup
from sambung.backups.restore import restore_backup
from sambung.clock import SystemClock
from sambung.config import Config
from sambung.context import AppContext, create_context
from sambung.errors import OperatorError
from sambung.models.user import Role, User
from sambung.startup import ensure_database_is_current, run_server
from sambung.users.schemas import UserCreate
from sambung.users.service import create_user
from sambung.workflows.staff_credentials import reset_password


@contextmanager
def open_migrated_context(config: Config) -> Iterator[AppContext]:
    context = create_context(config, SystemClock())
    try:
        ensure_database_is_current(context)
        yield context
    finally:
        context.database.engine.dispose()


def read_password(arguments: Namespace) -> str:
    if arguments.password_stdin:
        password = sys.stdin.readline().rstrip("\r\n")
    elif not sys.stdin.isatty():
        raise OperatorError("Standard input is not a terminal; pass --password-stdin")
    else:
        password = getpass("Password: ")
        if getpass("Repeat the password: ") != password:
            raise OperatorError("The two passwords differ")
    try:
        return TypeAdapter[str](NewPassword).validate_python(password)
    except ValidationError:
        raise OperatorError(
            f"The password must have {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters"
        ) from None


def run_serve(arguments: Namespace, config: Config) -> None:
    run_server(create_context(config, SystemClock()), host=arguments.host, port=arguments.port)


def run_create_admin(arguments: Namespace, config: Config) -> None:
    values = UserCreate(
        username=arguments.username,
        display_name=arguments.name or arguments.username,
        role=Role.ADMIN,
    )
    password_hash = hash_password(read_password(arguments))
    with open_migrated_context(config) as context, context.database.write() as session:
        create_user(session, values=values, password_hash=password_hash, now=context.clock.now())
    print(f"Created the administrator {values.username} in {config.data_directory.resolve()}")


def run_reset_password(arguments: Namespace, config: Config) -> None:
    username = arguments.username.strip().lower()
    with open_migrated_context(config) as context:
        with context.database.read() as session:
            user = session.scalar(select(User).where(User.username == username))
        if user is None:
            raise OperatorError(f"No user is named {username!r}")
        reset_password(context, user_id=user.id, password=read_password(arguments))
    print(f"Changed the password of {username} and ended their sessions")
    if not user.active:
        print("The account is deactivated; an administrator can reactivate it in the app")


def run_create_backup(arguments: Namespace, config: Config) -> None:
    create_backup(config, output_path=arguments.file, now=SystemClock().now())
    print(f"Wrote {arguments.file}")
    if not config.uses_sqlite:
        print("It holds the photos and the key only; back up the database with pg_dump")


def run_restore_backup(arguments: Namespace, config: Config) -> None:
    result = restore_backup(
        config, SystemClock(), backup_path=arguments.file, overwrite=arguments.overwrite
    )
    print(f"Restored the backup of {result.backup_created_at:%Y-%m-%d %H:%M} UTC")
    if result.replaced_directory is not None:
        print(f"The previous data is in {result.replaced_directory}")
    print(f"Receipt numbers continue from {result.receipt_range_start + 1}")
    print("Everyone must sign in again")
    print("Automatic isolation is off; enter the missing payments before turning it on")
