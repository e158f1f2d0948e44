import base64
import hashlib
import hmac
import unicodedata

import bcrypt
from pydantic import SecretStr

from eulenpfad.config import get_settings


def compute_keyed_hash(key: SecretStr, text: str) -> str:
    return hmac.new(key.get_secret_value().encode(), text.encode(), "sha256").hexdigest()


def hash_email(email: str) -> str:
    """Return the `provider_subject` of a normalised address."""
    return compute_keyed_hash(get_settings().email_hash_key, email)


def prehash_password(password: str) -> bytes:
    """Fit a password of any length and Unicode composition into bcrypt's 72 bytes."""
    normalized = unicodedata.normalize("NFKC", password)
    return base64.b64encode(hashlib.sha256(f"eulenpfad:{normalized}".encode()).digest())


def hash_password(password: str) -> str:
    salt = bcrypt.gensalt(get_settings().bcrypt_rounds)
    return bcrypt.hashpw(prehash_password(password), salt).decode()


def verify_password(password: str, password_hash: str) -> bool:
    return bcrypt.checkpw(prehash_password(password), password_hash.encode())
