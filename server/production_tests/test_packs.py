import hashlib
import sys

import pytest

from production_tests.processes import ServerProcess
from tests.support.concurrency import wait_until
from tests.support.packs import (
    FREE_PACK_ID,
    FULL_PACK_ID,
    build_pack_files,
    list_packs,
    post_upload,
    zip_files,
)
from tests.support.users import read_body, read_error


@pytest.fixture(scope="module")
def pack_worker(processes, environment, tmp_path_factory):
    celery = [sys.executable, "-m", "celery", "--app=eulenpfad.wsgi:celery"]
    options = ["--queues=packs", "--hostname=packs@%h", "--concurrency=1", "--loglevel=INFO"]
    log_path = tmp_path_factory.mktemp("logs") / "pack_worker.log"
    with ServerProcess([*celery, "worker", *options], environment, log_path, " ready.") as process:
        process.wait_until_ready()
        yield process


@pytest.fixture
def upload_pack(client, environment, pack_worker):
    def upload_and_wait(tier):
        data = zip_files(build_pack_files(tier))
        read_body(post_upload(client, data, environment["OPERATOR_KEY"]))
        return wait_until(lambda: [pack for pack in list_packs(client) if pack["tier"] == tier])[0]

    return upload_and_wait


def test_worker_publishes_an_upload_that_the_api_serves(client, upload_pack):
    pack = upload_pack("free")

    response = client.get(f"/packs/{FREE_PACK_ID}/file?version=1")

    assert hashlib.sha256(response.content).hexdigest() == pack["sha256"]


def test_development_receipt_releases_no_full_pack(client, upload_pack):
    upload_pack("full")

    response = client.get(f"/packs/{FULL_PACK_ID}/file", headers={"X-Receipt": "dev-receipt"})

    assert read_error(response) == (403, "entitlement_required")
