from tests.support.concurrency import wait_until
from tests.support.packs import build_pack_files, list_packs, post_upload, zip_files
from tests.support.users import read_body


def publish_sample_pack(deployment, tier):
    """Upload the sample pack of `tier` and return its description once it is published."""
    client = deployment.create_client()
    data = zip_files(build_pack_files(tier))
    read_body(post_upload(client, data, deployment.environment["OPERATOR_KEY"]))
    return wait_until(lambda: [pack for pack in list_packs(client) if pack["tier"] == tier])[0]
