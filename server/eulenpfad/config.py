"""Settings, read from environment variables with the upper-case field names."""

from pathlib import Path
from typing import Annotated

import limits
from flask import current_app
from pydantic import Field, PostgresDsn, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

SecretKey = Annotated[SecretStr, Field(min_length=32)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: PostgresDsn
    token_key: SecretKey
    email_hash_key: SecretKey
    mail_sender: str
    pack_directory: Path
    clip_cache_directory: Path
    # Without it, every pack upload is refused.
    operator_key: SecretKey | None = None
    cors_origins: Annotated[list[str], NoDecode] = []
    trusted_proxy_count: int = Field(default=0, ge=0)
    bcrypt_rounds: int = Field(default=12, ge=4, le=31)
    ip_rate_limit: str = "300 per 15 minutes"

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: str | list[str]) -> list[str]:
        origins = value.replace(",", " ").split() if isinstance(value, str) else value
        return [origin.rstrip("/").lower() for origin in origins]

    @field_validator("ip_rate_limit")
    @classmethod
    def check_rate_limit(cls, value: str) -> str:
        limits.parse(value)
        return value


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
