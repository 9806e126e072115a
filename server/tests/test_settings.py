import pytest
from pydantic import ValidationError

from pinroute.main import create_production_app
from pinroute.settings import Settings

ENVIRONMENT = {
    "DATABASE_URL": "postgresql://pinroute:hunter2@database.test/pinroute",
    "REDIS_URL": "memory://",
    "JWT_SECRET": "s" * 32,
    "GEOCODER_URL": "http://nominatim.test",
    "ROUTER_URL": "http://osrm.test",
    "SMTP_HOST": "smtp.test",
    "SMTP_SENDER": "no-reply@pinroute.test",
}


@pytest.fixture(autouse=True)
def _set_environment(monkeypatch):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_production_app_hashes_passwords_with_12_rounds():
    assert create_production_app().state.settings.bcrypt_rounds == 12


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_production_app_needs_the_variable(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match="Field required"):
        create_production_app()


def test_short_jwt_secret_is_refused_without_printing_it(monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "hunter2")

    with pytest.raises(ValidationError, match="jwt_secret") as error_info:
        Settings()

    assert "hunter2" not in str(error_info.value)


def test_malformed_rate_limit_is_refused(monkeypatch):
    monkeypatch.setenv("LOGIN_RATE_LIMIT", "often")

    with pytest.raises(ValidationError, match="login_rate_limit"):
        Settings()
