import hashlib
import json
from datetime import timedelta

import pytest

from eulenpfad.clock import get_now
from eulenpfad.tasks.cleanup import purge_expired_records
from tests.support.packs import (
    FREE_PACK_ID,
    FULL_PACK_ID,
    FULL_TOPIC_ID,
    FULL_TOPIC_PROMPT,
    build_pack_files,
    get_audio_file,
    list_packs,
    publish_files,
    unzip_response,
)
from tests.support.users import read_body, read_error

FILE_PATH = f"/packs/{FREE_PACK_ID}/file"
VERSION_1_PATH = f"{FILE_PATH}?version=1"
TOPIC_PATH = f"/topics/{FULL_TOPIC_ID}/pack"
ORIGIN = "https://app.example.org"

pytestmark = pytest.mark.usefixtures("published_packs")


def test_list_describes_the_file(client):
    data = client.get(VERSION_1_PATH).content

    assert list_packs(client)[0] == {
        "id": FREE_PACK_ID,
        "subject": "mathematics",
        "grade": 2,
        "tier": "free",
        "version": 1,
        "sizeBytes": len(data),
        "sha256": hashlib.sha256(data).hexdigest(),
        "hasSpeech": True,
    }


def test_list_holds_only_the_current_version_of_whole_packs(app, client):
    publish_files(app, build_pack_files(prompt="vier"))

    versions = [(pack["id"], pack["version"]) for pack in list_packs(client)]

    assert versions == [(FREE_PACK_ID, 2), (FULL_PACK_ID, 1)]


def test_download_resumed_after_a_republish_matches_its_checksum(app, client):
    expected_sha256 = list_packs(client)[0]["sha256"]
    first_part = client.get(VERSION_1_PATH, headers={"Range": "bytes=0-99"})
    publish_files(app, build_pack_files(prompt="vier"))

    second_part = client.get(VERSION_1_PATH, headers={"Range": "bytes=100-"})

    assert second_part.status_code == 206
    assert hashlib.sha256(first_part.content + second_part.content).hexdigest() == expected_sha256


def test_download_without_a_version_is_the_current_one(app, client):
    current = publish_files(app, build_pack_files(prompt="vier"))

    assert hashlib.sha256(client.get(FILE_PATH).content).hexdigest() == current.sha256


@pytest.mark.parametrize(("hour_count", "expected_status"), [(23, 200), (25, 404)])
def test_superseded_version_is_kept_for_a_day(
    app, client, time_machine, hour_count, expected_status
):
    publish_files(app, build_pack_files(prompt="vier"))
    time_machine.move_to(get_now() + timedelta(hours=hour_count))

    purge_expired_records()

    assert client.get(VERSION_1_PATH).status_code == expected_status


def test_purge_leaves_only_the_current_file(app, pack_directory, time_machine):
    current = publish_files(app, build_pack_files(prompt="vier"))
    time_machine.move_to(get_now() + timedelta(days=2))

    purge_expired_records()

    [path] = pack_directory.glob(f"{FREE_PACK_ID}.*")
    assert hashlib.sha256(path.read_bytes()).hexdigest() == current.sha256


def test_range_outside_the_file_is_not_satisfiable(client):
    response = client.get(VERSION_1_PATH, headers={"Range": "bytes=9999999-"})

    assert read_error(response) == (416, "range_not_satisfiable")


def test_matching_etag_is_not_modified(client):
    etag = f'"{list_packs(client)[0]["sha256"]}"'

    assert client.get(VERSION_1_PATH, headers={"If-None-Match": etag}).status_code == 304


@pytest.mark.parametrize(
    ("path", "expected"),
    [
        (VERSION_1_PATH, "public, max-age=31536000, immutable"),
        (FILE_PATH, "public, no-cache"),
        (f"/packs/{FULL_PACK_ID}/file?version=1", "private, max-age=31536000, immutable"),
        (f"{TOPIC_PATH}/file?version=1", "private, max-age=31536000, immutable"),
        (f"{FILE_PATH}?version=2", "no-store"),
    ],
)
def test_cache_control_depends_on_access_and_version(client, teacher, path, expected):
    headers = {"X-Receipt": "dev-receipt", "Authorization": f"Bearer {teacher.token}"}

    assert client.get(path, headers=headers).headers["Cache-Control"] == expected


@pytest.mark.parametrize("path", ["/packs/art-1-free/file", f"{FILE_PATH}?version=2"])
def test_unpublished_pack_or_version_is_not_found(client, path):
    assert read_error(client.get(path)) == (404, "not_found")


@pytest.mark.parametrize("version", ["0", "latest", "99999999999"])
def test_malformed_version_is_rejected(client, version):
    assert read_error(client.get(f"{FILE_PATH}?version={version}")) == (422, "validation_failed")


def test_preflight_allows_the_download_headers(client):
    headers = {
        "Origin": ORIGIN,
        "Access-Control-Request-Method": "GET",
        "Access-Control-Request-Headers": "authorization,range,x-receipt",
    }

    response = client.options(VERSION_1_PATH, headers=headers)

    assert response.headers["Access-Control-Allow-Origin"] == ORIGIN
    assert response.headers["Access-Control-Allow-Headers"] == "authorization, range, x-receipt"


def test_topic_pack_description_matches_its_file(teacher):
    pack = read_body(teacher.get(TOPIC_PATH))

    data = teacher.get(f"{TOPIC_PATH}/file?version={pack['version']}").content

    assert (pack["sizeBytes"], pack["sha256"]) == (len(data), hashlib.sha256(data).hexdigest())


def test_topic_pack_holds_only_its_topic(teacher):
    audio_file = get_audio_file(FULL_TOPIC_PROMPT)

    files = unzip_response(teacher.get(f"{TOPIC_PATH}/file"))

    assert list(files) == ["pack.json", f"audio/{audio_file}"]
    assert json.loads(files["pack.json"]) == {
        "formatVersion": 1,
        "id": FULL_TOPIC_ID,
        "subject": "mathematics",
        "grade": 2,
        "tier": "full",
        "topics": [{"id": FULL_TOPIC_ID, "tier": "full"}],
        "exercises": [
            {"topicId": FULL_TOPIC_ID, "prompt": FULL_TOPIC_PROMPT, "audioFile": audio_file}
        ],
        "pictures": {"full-picture": "<svg/>"},
    }
