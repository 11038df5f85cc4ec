from typing import TypeVar

from pydantic import ValidationError

from app.config import EnvironmentSettings
from app.models.purchase import Store
from app.services.stores.app_store import AppStoreSettings, AppStoreVerifier
from app.services.stores.google_play import GooglePlaySettings, GooglePlayVerifier
from app.services.stores.verifier import ReceiptVerifier, Verifiers

SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_optional_settings(settings_type: type[SettingsT]) -> SettingsT | None:
    """Returns None when no field of `settings_type` is set, and raises when only some are."""
    try:
        return settings_type()
    except ValidationError as error:
        missing_count = sum(item["type"] == "missing" for item in error.errors())
        if missing_count == len(settings_type.model_fields):
            return None
        raise


def create_store_verifiers() -> Verifiers:
    verifiers: dict[Store, ReceiptVerifier] = {}
    if app_store_settings := load_optional_settings(AppStoreSettings):
        verifiers[Store.APPLE] = AppStoreVerifier(app_store_settings)
    if google_play_settings := load_optional_settings(GooglePlaySettings):
        verifiers[Store.GOOGLE] = GooglePlayVerifier(google_play_settings)
    return verifiers
