import hashlib

from production_tests.packs import publish_sample_pack
from tests.support.packs import FREE_PACK_ID, FULL_PACK_ID
from tests.support.users import read_error


def test_worker_publishes_an_upload_that_the_api_serves(client, deployment):
    pack = publish_sample_pack(deployment, "free")

    response = client.get(f"/packs/{FREE_PACK_ID}/file?version=1")

    assert hashlib.sha256(response.content).hexdigest() == pack["sha256"]


def test_development_receipt_releases_no_full_pack(client, deployment):
    publish_sample_pack(deployment, "full")

    response = client.get(f"/packs/{FULL_PACK_ID}/file", headers={"X-Receipt": "dev-receipt"})

    assert read_error(response) == (403, "entitlement_required")
