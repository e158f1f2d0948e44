import pytest

from eulenpfad.production import InvalidEnvironmentError, load_settings

REQUIRED_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://127.0.0.1/eulenpfad",
    "REDIS_URL": "redis://127.0.0.1",
    "TOKEN_KEY": "t" * 32,
    "EMAIL_HASH_KEY": "e" * 32,
    "PACK_DIRECTORY": "packs",
    "CLIP_CACHE_DIRECTORY": "clips",
    "MAIL_SERVER": "127.0.0.1",
    "MAIL_SENDER": "eulenpfad@example.org",
}


@pytest.fixture(autouse=True)
def set_environment(monkeypatch):
    for name, value in REQUIRED_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", REQUIRED_ENVIRONMENT)
def test_missing_variable_stops_the_start(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(InvalidEnvironmentError, match=f"{name}: Field required"):
        load_settings()


def test_short_key_stops_the_start_without_being_printed(monkeypatch):
    monkeypatch.setenv("TOKEN_KEY", "hunter2")

    with pytest.raises(InvalidEnvironmentError, match=r"TOKEN_KEY: .* at least 32") as error:
        load_settings()

    assert "hunter2" not in str(error.value)


def test_equal_keys_stop_the_start(monkeypatch):
    monkeypatch.setenv("EMAIL_HASH_KEY", REQUIRED_ENVIRONMENT["TOKEN_KEY"])

    with pytest.raises(InvalidEnvironmentError, match="must differ"):
        load_settings()


def test_cors_origins_tolerate_spaces_case_and_trailing_slashes(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", " https://A.example.org/, http://localhost:8081,")

    assert load_settings().cors_origins == ["https://a.example.org", "http://localhost:8081"]
