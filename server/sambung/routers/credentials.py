"""Encryption of router passwords under a key file that is kept outside the database."""

import os
from contextlib import suppress
from pathlib import Path
from tempfile import NamedTemporaryFile

from cryptography.fernet import Fernet, InvalidToken

from sambung.files import sync_to_disk
from sambung.models.router import RouterFailureReason
from sambung.routers.errors import RouterUnreachableError


def create_key_file(key_path: Path) -> None:
    """Create the file complete and with mode 0600, and never replace an existing one."""
    with NamedTemporaryFile(dir=key_path.parent, buffering=0) as key_file:
        key_file.write(Fernet.generate_key())
        os.fsync(key_file.fileno())
        with suppress(FileExistsError):
            key_path.hardlink_to(key_file.name)
    sync_to_disk(key_path.parent)


def encrypt_password(key_path: Path, password: str) -> str:
    if not key_path.exists():
        create_key_file(key_path)
    return Fernet(key_path.read_bytes()).encrypt(password.encode()).decode()


def decrypt_password(key_path: Path, api_secret_ref: str) -> str:
    try:
        return Fernet(key_path.read_bytes()).decrypt(api_secret_ref).decode()
    except (FileNotFoundError, InvalidToken):
        raise RouterUnreachableError(RouterFailureReason.PASSWORD_UNREADABLE) from None
