import pytest
from pydantic import ValidationError

from app.config import SmtpSettings
from app.main import create_production_app

pytestmark = pytest.mark.usefixtures("production_environment")


@pytest.mark.parametrize("name", ["DATABASE_URL", "SECRET_KEY", "SMTP_HOST"])
def test_production_app_does_not_start_without_a_required_setting(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.removeprefix("SMTP_").lower()):
        create_production_app()


def test_production_app_rejects_a_short_secret_key(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "short")

    with pytest.raises(ValidationError, match="secret_key"):
        create_production_app()


def test_plaintext_smtp_to_a_remote_host_is_rejected():
    with pytest.raises(ValidationError, match="SMTP_SECURITY"):
        SmtpSettings(host="mail.example.com", security="none")
