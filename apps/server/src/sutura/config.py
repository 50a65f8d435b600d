from typing import Annotated

from pydantic import Base64Bytes, BeforeValidator, Field, SecretStr
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

API_PATH_PREFIX = "/api/v1"


def split_comma_separated(value: object) -> object:
    return [item.strip() for item in value.split(",")] if isinstance(value, str) else value


EncryptionKey = Annotated[Base64Bytes, Field(min_length=32, max_length=32)]
Origin = Annotated[str, Field(pattern=r"^https?://[^/]+$")]


class EnvironmentSettings(BaseSettings):
    """Reads each field from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    redis_key_prefix: str = "sutura"
    token_secret: SecretStr = Field(min_length=32)
    encryption_keys: Annotated[list[EncryptionKey], NoDecode, BeforeValidator(split_comma_separated)] = Field(
        min_length=1, repr=False
    )
    media_storage_url: str = Field(pattern=r"^(file|s3)://")
    web_app_url: Origin
    cors_origins: Annotated[list[Origin], NoDecode, BeforeValidator(split_comma_separated)] = []
    rate_limit_multiplier: int = Field(default=1, ge=1)
