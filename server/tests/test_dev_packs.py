import pytest

from dev_packs import publish_all_speech, publish_built_packs
from dev_settings import DevSettings
from tests.support.packs import (
    FREE_PACK_ID,
    FULL_PACK_ID,
    FULL_TOPIC_ID,
    build_pack_files,
    list_packs,
    write_files,
)
from tests.support.users import read_body


@pytest.fixture
def content_directory(tmp_path):
    write_files(tmp_path / "dist" / FREE_PACK_ID, build_pack_files("free"))
    write_files(tmp_path / "dist" / FULL_PACK_ID, build_pack_files("full"))
    return tmp_path / "dist"


def list_versions(client):
    return [(pack["version"], pack["hasSpeech"]) for pack in list_packs(client)]


def test_only_the_named_pack_gets_speech(app, client, content_directory):
    with app.app_context():
        publish_built_packs(content_directory, [FREE_PACK_ID])

    assert list_versions(client) == [(1, True), (1, False)]


def test_named_topic_gets_speech_without_its_pack(app, client, teacher, content_directory):
    with app.app_context():
        publish_built_packs(content_directory, [FULL_TOPIC_ID])

    assert read_body(teacher.get(f"/topics/{FULL_TOPIC_ID}/pack"))["hasSpeech"] is True
    assert list_versions(client) == [(1, False), (1, False)]


def test_second_start_keeps_the_speech_versions(app, client, content_directory):
    with app.app_context():
        publish_built_packs(content_directory, [])
        publish_all_speech(content_directory)

        publish_built_packs(content_directory, [])

    assert list_versions(client) == [(2, True), (2, True)]


def test_unknown_speech_id_stops_the_start(app, content_directory):
    with app.app_context(), pytest.raises(SystemExit, match="unknown ids: maths-2"):
        publish_built_packs(content_directory, ["maths-2"])


def test_missing_build_stops_the_start_and_names_the_command(app, tmp_path):
    with app.app_context(), pytest.raises(SystemExit, match="npm run content:build"):
        publish_built_packs(tmp_path / "dist", [])


@pytest.mark.parametrize(
    ("value", "expected"),
    [("", None), (" None ", []), ("art-1-free, art-2-free,", ["art-1-free", "art-2-free"])],
)
def test_speech_packs_variable_is_a_list_or_none(monkeypatch, value, expected):
    monkeypatch.setenv("SPEECH_PACKS", value)

    assert DevSettings().speech_packs == expected
