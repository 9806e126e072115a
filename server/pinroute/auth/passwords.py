"""Password hashing. Plain bcrypt truncates a password at 72 bytes; bcrypt_sha256 does not."""

from passlib.context import CryptContext

from pinroute.settings import Settings


def hash_password(settings: Settings, password: str) -> str:
    return create_crypt_context(settings).hash(password)


def verify_password(settings: Settings, password: str, password_hash: str) -> bool:
    return create_crypt_context(settings).verify(password, password_hash)


def create_crypt_context(settings: Settings) -> CryptContext:
    return CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=settings.bcrypt_rounds)
