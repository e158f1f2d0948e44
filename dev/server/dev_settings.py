from pathlib import Path
from typing import Annotated

from pydantic import Field, PostgresDsn, SecretStr, field_validator
from pydantic_settings import NoDecode

from eulenpfad.config import Settings

ROOT_DIRECTORY = Path(__file__).resolve().parents[2]
DATA_DIRECTORY = ROOT_DIRECTORY / "dev" / ".data"


class DevSettings(Settings):
    """Defaults for development. The keys are public, so they protect nothing."""

    host: str = "127.0.0.1"
    port: int = 5050
    database_url: PostgresDsn = PostgresDsn("postgresql://127.0.0.1:5432/eulenpfad_dev")
    cors_origins: Annotated[list[str], NoDecode] = Field(
        default=["http://localhost:8081", "http://127.0.0.1:8081"]
    )
    token_key: SecretStr = SecretStr("public-token-key-for-development-only")
    email_hash_key: SecretStr = SecretStr("public-email-hash-key-for-development-only")
    mail_sender: str = "Eulenpfad <eulenpfad@example.org>"
    content_directory: Path = ROOT_DIRECTORY / "content" / "dist"
    # The pack ids and topic ids that get speech. None renders all speech in the background.
    speech_packs: Annotated[list[str] | None, NoDecode] = None
    pack_directory: Path = DATA_DIRECTORY / "packs"
    clip_cache_directory: Path = DATA_DIRECTORY / "clips"
    operator_key: SecretStr = SecretStr("public-operator-key-for-development-only")
    bcrypt_rounds: int = 4
    # Browser tests register many accounts from one address.
    ip_rate_limit: str = "100000 per 15 minutes"

    @field_validator("speech_packs", mode="before")
    @classmethod
    def split_speech_packs(cls, value: str | list[str] | None) -> list[str] | None:
        if not isinstance(value, str):
            return value
        return [] if value.strip().lower() == "none" else value.replace(",", " ").split()
