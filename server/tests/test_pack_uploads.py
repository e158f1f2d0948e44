import zipfile
from unittest.mock import patch

import kombu.exceptions
import pytest

from eulenpfad.tasks.packs import publish_upload
from tests.support.packs import (
    FREE_PACK_ID,
    FULL_PACK_ID,
    FULL_TOPIC_ID,
    TONE_FILE,
    build_pack_files,
    list_packs,
    post_upload,
    unzip_response,
    zip_files,
)
from tests.support.users import read_body, read_error

FILES = build_pack_files()


def omit_file(name):
    return {key: data for key, data in FILES.items() if key != name}


def build_files_with_topic(topic_id):
    return build_pack_files(topics=[{"id": topic_id, "tier": "free"}])


INVALID_FILES_BY_MESSAGE = {
    "expected one pack.json, found 0": omit_file("pack.json"),
    "expected one pack.json, found 2": FILES | {"other/pack.json": b"{}"},
    "manifest.json is missing": omit_file("manifest.json"),
    f"audio/{TONE_FILE} is missing": omit_file(f"audio/{TONE_FILE}"),
    "pack.json: Invalid JSON": FILES | {"pack.json": b"{"},
    "pack.json/formatVersion: Input should be 1": build_pack_files(formatVersion=2),
    f"pack.json/id: expected {FREE_PACK_ID}": build_pack_files(id=FULL_PACK_ID),
    "art-1-farben is not a valid topic id": build_files_with_topic("art-1-farben"),
    f"{FULL_PACK_ID} is not a valid topic id": build_files_with_topic(FULL_PACK_ID),
    f"{FULL_TOPIC_ID} is missing from manifest.json": build_files_with_topic(FULL_TOPIC_ID),
    "free-picture is missing from pack.json": build_pack_files(pictures={}),
    ".mp3 is missing from manifest.json": FILES
    | {"pack.json": build_pack_files(prompt="vier")["pack.json"]},
    "audioFiles/1: String should match pattern": FILES
    | {"manifest.json": FILES["manifest.json"].replace(TONE_FILE.encode(), b"../pack.json")},
}


@pytest.fixture
def post_archive(client, settings):
    return lambda data: post_upload(client, data, settings.operator_key.get_secret_value())


def read_file_error(response):
    assert read_error(response) == (422, "validation_failed")
    return response.json()["fields"]["file"][0]


@pytest.mark.parametrize("prefix", ["", f"{FREE_PACK_ID}/"])
def test_upload_publishes_the_pack_with_speech(client, post_archive, prefix):
    response = post_archive(zip_files({prefix + name: data for name, data in FILES.items()}))

    assert (response.status_code, response.json()) == (202, {"id": FREE_PACK_ID})
    assert [pack["hasSpeech"] for pack in list_packs(client)] == [True]


def test_task_removes_the_uploaded_file(post_archive, pack_directory):
    read_body(post_archive(zip_files(FILES)))

    assert list((pack_directory / "uploads").iterdir()) == []


def test_broker_outage_leaves_no_uploaded_file(post_archive, pack_directory):
    with patch.object(publish_upload, "delay", side_effect=kombu.exceptions.OperationalError):
        response = post_archive(zip_files(FILES))

    assert read_error(response) == (503, "service_unavailable")
    assert list((pack_directory / "uploads").iterdir()) == []


def test_unlisted_entries_reach_neither_the_disk_nor_the_pack(client, post_archive, tmp_path):
    read_body(post_archive(zip_files(FILES | {"../extra.txt": b"x", "audio/extra.txt": b"x"})))

    published_files = unzip_response(client.get(f"/packs/{FREE_PACK_ID}/file"))
    assert [name for name in published_files if "extra" in name] == []
    assert list(tmp_path.rglob("extra.txt")) == []


@pytest.mark.parametrize("expected_message", INVALID_FILES_BY_MESSAGE)
def test_invalid_pack_is_rejected_with_its_cause(client, post_archive, expected_message):
    response = post_archive(zip_files(INVALID_FILES_BY_MESSAGE[expected_message]))

    assert expected_message in read_file_error(response)
    assert list_packs(client) == []


@pytest.mark.parametrize("byte_count", [0, 200])
def test_truncated_zip_is_rejected(post_archive, byte_count):
    assert "zip file is unreadable" in read_file_error(post_archive(zip_files(FILES)[:byte_count]))


def test_unsupported_compression_is_rejected(post_archive):
    response = post_archive(zip_files(FILES, zipfile.ZIP_BZIP2))

    assert read_file_error(response) == "the compression method must be store or deflate"


def test_zip_that_expands_past_60_mb_is_rejected(post_archive):
    response = post_archive(zip_files(FILES | {"padding": bytes(60_000_000)}))

    assert read_file_error(response) == "the uncompressed size exceeds 60000000 bytes"


def test_upload_may_exceed_the_json_body_limit(post_archive):
    data = zip_files(FILES | {"padding": bytes(2_000_000)}, zipfile.ZIP_STORED)

    assert post_archive(data).status_code == 202


def test_upload_over_20_mb_is_too_large(post_archive):
    assert read_error(post_archive(bytes(20_000_001))) == (413, "payload_too_large")
