from pathlib import Path
from typing import Literal, Self

from pydantic import Field, PostgresDsn, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )


class DatabaseSettings(EnvironmentSettings):
    database_url: PostgresDsn


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    upload_directory: Path = Path("uploads")
    code_requests_per_ip_per_hour: int = Field(default=30, ge=1)
    messages_per_account_per_minute: int = Field(default=120, ge=1)


class ServerSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="API_")

    host: str = "127.0.0.1"
    port: int = 8000
    worker_count: int = Field(default=2, ge=1)
    trusted_proxies: str = "127.0.0.1,::1"


class SmtpSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    sender: str
    username: str | None = None
    password: SecretStr | None = None

    @model_validator(mode="after")
    def reject_remote_plaintext(self) -> Self:
        if self.security == "none" and self.host not in LOOPBACK_HOSTS:
            raise ValueError(f"SMTP_SECURITY=none requires a loopback SMTP_HOST, got {self.host}")
        return self
