"""Configuration, read from environment variables."""

from typing import Literal, Self
from urllib.parse import urlsplit

from pydantic import Field, NameEmail, PositiveFloat, PositiveInt, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: SecretStr
    signing_secret: SecretStr = Field(min_length=32)
    host: str = "127.0.0.1"
    port: int = 8000
    database_pool_size: PositiveInt = 10
    # Without it, retries that wait for one user's lock would occupy every pooled connection.
    query_timeout_seconds: PositiveFloat = 30
    hourly_codes_per_email: PositiveInt = 5
    hourly_codes_per_client: PositiveInt = 60

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: SecretStr) -> SecretStr:
        url = database_url.get_secret_value()
        if not url.startswith(("postgresql://", "postgres://")):
            raise ValueError("DATABASE_URL must start with postgresql:// or postgres://")
        # asyncpg would parse the start of such a password as a port, and quote it in its error.
        if "@" in url and "@" not in urlsplit(url).netloc:
            raise ValueError("DATABASE_URL must percent-encode /, ? and # in its password")
        return database_url


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    smtp_host: str
    smtp_sender: NameEmail
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None

    @model_validator(mode="after")
    def validate_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self
