import secrets
from functools import cache

from passlib.context import CryptContext

# OWASP's minimum Argon2id parameters: 19 MiB, two passes, one lane.
PASSWORD_CONTEXT = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)


def hash_password(password: str) -> str:
    return PASSWORD_CONTEXT.hash(password)


@cache
def get_decoy_hash() -> str:
    return hash_password(secrets.token_urlsafe())


def verify_password(password: str, password_hash: str | None) -> bool:
    """Take the same time when `password_hash` is None, so an unknown user cannot be detected."""
    decoy_hash = get_decoy_hash()
    return PASSWORD_CONTEXT.verify(password, password_hash or decoy_hash)
