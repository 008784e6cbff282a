import secrets
from functools import cache
from typing import Annotated

from passlib.context import CryptContext
from pydantic import StringConstraints

from sambung.schemas import TEXT_PATTERN

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
# No vowel, so that no word forms, and no character that resembles another.
GENERATED_LETTERS = "bcdfghjkmnpqrstvwxyz"
GENERATED_DIGITS = "23456789"
GENERATED_GROUP_LENGTH = 4

SubmittedPassword = Annotated[
    str, StringConstraints(max_length=MAX_PASSWORD_LENGTH, pattern=TEXT_PATTERN)
]
NewPassword = Annotated[SubmittedPassword, StringConstraints(min_length=MIN_PASSWORD_LENGTH)]

# OWASP's minimum Argon2id parameters: 19 MiB, two passes, one lane.
PASSWORD_CONTEXT = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)


def generate_password() -> str:
    """Return a random password of 46 bits that is easy to type on a phone: `kmpx-qwtf-4827`."""
    return "-".join(
        "".join(secrets.choice(alphabet) for _ in range(GENERATED_GROUP_LENGTH))
        for alphabet in (GENERATED_LETTERS, GENERATED_LETTERS, GENERATED_DIGITS)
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
