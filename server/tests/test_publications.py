import json
import shutil
from datetime import timedelta
from unittest.mock import patch

import pytest

from eulenpfad.clock import get_now
from eulenpfad.publishing import clip_cache
from tests.support.concurrency import run_concurrently
from tests.support.packs import (
    FREE_PACK_ID,
    FULL_TOPIC_ID,
    FULL_TOPIC_PROMPT,
    TONE_DATA,
    TONE_FILE,
    build_pack_files,
    get_audio_file,
    list_packs,
    publish_files,
    unzip_response,
    write_files,
)
from tests.support.users import read_body

FILES = build_pack_files()
FILE_PATH = f"/packs/{FREE_PACK_ID}/file"


@pytest.fixture
def run_command(app):
    return lambda *paths: app.test_cli_runner().invoke(args=["pack", "publish", *map(str, paths)])


def test_zip_holds_the_document_tones_and_speech(app, client):
    publish_files(app, FILES)

    files = unzip_response(client.get(FILE_PATH))

    assert set(files) == {"pack.json", f"audio/{TONE_FILE}", f"audio/{get_audio_file('drei')}"}
    assert json.loads(files["pack.json"]) == json.loads(FILES["pack.json"])
    assert files[f"audio/{TONE_FILE}"] == TONE_DATA


def test_zip_without_speech_keeps_the_tones(app, client):
    publish_files(app, FILES, with_speech=False)

    assert set(unzip_response(client.get(FILE_PATH))) == {"pack.json", f"audio/{TONE_FILE}"}


def test_unchanged_content_keeps_its_version_when_rendered_again_later(app, settings, time_machine):
    publish_files(app, FILES)
    shutil.rmtree(settings.clip_cache_directory)
    time_machine.move_to(get_now() + timedelta(days=3))

    assert publish_files(app, FILES).version == 1


def test_unchanged_topic_keeps_its_version_in_a_changed_pack(app, teacher):
    publish_files(app, build_pack_files("full"))

    pack = publish_files(app, build_pack_files("full", prompt="vier"))

    assert pack.version == 2
    assert read_body(teacher.get(f"/topics/{FULL_TOPIC_ID}/pack"))["version"] == 1


def test_adding_speech_creates_a_version(app):
    publish_files(app, FILES, with_speech=False)

    pack = publish_files(app, FILES)

    assert (pack.version, pack.has_speech) == (2, True)


def test_unchanged_content_does_not_lose_its_speech(app):
    publish_files(app, FILES)

    pack = publish_files(app, FILES, with_speech=False)

    assert (pack.version, pack.has_speech) == (1, True)


def test_republishing_restores_a_lost_file(app, client, pack_directory):
    publish_files(app, FILES)
    shutil.rmtree(pack_directory)

    publish_files(app, FILES)

    assert client.get(f"{FILE_PATH}?version=1").status_code == 200


def test_clip_of_another_pack_is_not_rendered_again(app):
    publish_files(app, FILES)

    with patch.object(clip_cache, "render_clip", wraps=clip_cache.render_clip) as render_clip:
        publish_files(app, build_pack_files("full"))

    assert [call.args[0][0].text for call in render_clip.call_args_list] == [FULL_TOPIC_PROMPT]


def test_failed_rendering_keeps_the_current_version(app, client):
    publish_files(app, FILES)

    with (
        patch.object(clip_cache, "render_clip", side_effect=RuntimeError),
        pytest.raises(RuntimeError),
    ):
        publish_files(app, build_pack_files(prompt="vier"))

    assert [pack["version"] for pack in list_packs(client)] == [1]


def test_concurrent_publications_get_consecutive_versions(app):
    packs = run_concurrently(
        lambda prompt: publish_files(app, build_pack_files(prompt=prompt)), ["eins", "zwei", "drei"]
    )

    assert sorted(pack.version for pack in packs) == [1, 2, 3]


def test_command_publishes_every_directory(client, run_command, tmp_path):
    directories = [
        write_files(tmp_path / tier, build_pack_files(tier)) for tier in ["free", "full"]
    ]

    result = run_command(*directories)

    assert "mathematics-2-full is at version 1" in result.output
    assert [pack["hasSpeech"] for pack in list_packs(client)] == [True, True]


def test_command_publishes_nothing_if_one_directory_is_invalid(client, run_command, tmp_path):
    result = run_command(write_files(tmp_path / "valid", FILES), tmp_path)

    assert result.output == f"Error: {tmp_path} is not a built pack: pack.json is missing\n"
    assert list_packs(client) == []
