from datetime import timedelta

import pytest

from eulenpfad.clock import get_now
from tests.support.packs import (
    FREE_PACK_ID,
    FREE_TOPIC_ID,
    FULL_PACK_ID,
    FULL_TOPIC_ID,
    build_pack_files,
    post_upload,
    zip_files,
)
from tests.support.users import Parent, Teacher, read_error

FREE_PACK_PATH = f"/packs/{FREE_PACK_ID}/file?version=1"
FULL_PACK_PATH = f"/packs/{FULL_PACK_ID}/file?version=1"
INVALID_TOKEN = {"Authorization": "Bearer invalid"}

pytestmark = pytest.mark.usefixtures("published_packs")
for_each_topic_route = pytest.mark.parametrize(
    "path", [f"/topics/{FULL_TOPIC_ID}/pack", f"/topics/{FULL_TOPIC_ID}/pack/file?version=1"]
)


@pytest.fixture
def entitled_parent(app, parent):
    app.test_cli_runner().invoke(args=["entitlement", "grant", "--email", parent.email])
    return parent


@pytest.fixture
def assignment(teacher, school_class):
    return teacher.create_assignment(school_class, topicId=FULL_TOPIC_ID)


@pytest.mark.parametrize("headers", [{}, INVALID_TOKEN])
def test_free_pack_needs_no_valid_token(client, headers):
    assert client.get(FREE_PACK_PATH, headers=headers).status_code == 200


@pytest.mark.parametrize(
    "headers", [{}, {"X-Receipt": "unknown"}, {"Range": "bytes=0-99"}, {"If-None-Match": "*"}]
)
def test_full_pack_is_refused_without_token_or_accepted_receipt(client, headers):
    assert read_error(client.get(FULL_PACK_PATH, headers=headers)) == (403, "entitlement_required")


@pytest.mark.parametrize("headers", [{}, INVALID_TOKEN])
def test_accepted_receipt_releases_a_full_pack_without_a_valid_token(client, headers):
    response = client.get(FULL_PACK_PATH, headers=headers | {"X-Receipt": "dev-receipt"})

    assert response.status_code == 200


def test_full_pack_with_an_invalid_token_is_unauthorized(client):
    assert read_error(client.get(FULL_PACK_PATH, headers=INVALID_TOKEN)) == (401, "unauthorized")


def test_entitled_family_gets_a_full_pack(entitled_parent):
    assert entitled_parent.get(FULL_PACK_PATH).status_code == 200


@pytest.mark.parametrize("user_class", [Parent, Teacher])
def test_entitlement_does_not_extend_to_other_accounts(client, entitled_parent, user_class):
    assert read_error(user_class(client).get(FULL_PACK_PATH)) == (403, "entitlement_required")


def test_expired_entitlement_is_refused(database, entitled_parent):
    expires_at = get_now() - timedelta(seconds=1)
    database.execute("UPDATE families SET entitlement_expires_at = :value", value=expires_at)

    assert read_error(entitled_parent.get(FULL_PACK_PATH)) == (403, "entitlement_required")


@for_each_topic_route
def test_topic_pack_needs_a_token(client, path):
    assert read_error(client.get(path)) == (401, "unauthorized")


@for_each_topic_route
def test_teacher_gets_an_unassigned_topic(teacher, path):
    assert teacher.get(path).status_code == 200


@for_each_topic_route
def test_family_on_the_free_tier_gets_its_assigned_topic(member, assignment, path):
    assert member.parent.get(path).status_code == 200


@for_each_topic_route
def test_family_outside_the_class_does_not_get_the_topic(parent, member, assignment, path):
    assert read_error(parent.get(path)) == (404, "not_found")


@for_each_topic_route
def test_assignment_does_not_release_another_topic(teacher, school_class, member, path):
    teacher.create_assignment(school_class, topicId=FREE_TOPIC_ID)

    assert read_error(member.parent.get(path)) == (404, "not_found")


@for_each_topic_route
def test_unlinking_ends_access_to_the_topic(member, assignment, path):
    member.parent.remove_membership(member.membership)

    assert read_error(member.parent.get(path)) == (404, "not_found")


@for_each_topic_route
def test_closing_the_assignment_ends_access_to_the_topic(teacher, member, assignment, path):
    teacher.close_assignment(assignment)

    assert read_error(member.parent.get(path)) == (404, "not_found")


def test_topic_route_does_not_serve_a_whole_pack(teacher):
    assert read_error(teacher.get(f"/topics/{FULL_PACK_ID}/pack/file")) == (404, "not_found")


def test_pack_route_does_not_serve_a_topic_pack(client):
    assert read_error(client.get(f"/packs/{FREE_TOPIC_ID}/file")) == (404, "not_found")


def test_upload_needs_a_token(client):
    response = client.post("/packs", files={"file": zip_files(build_pack_files())})

    assert read_error(response) == (401, "unauthorized")


@pytest.mark.parametrize("user_class", [Parent, Teacher])
def test_upload_refuses_an_account_token(client, user_class):
    response = post_upload(client, zip_files(build_pack_files()), user_class(client).token)

    assert read_error(response) == (401, "unauthorized")


def test_upload_is_refused_while_no_operator_key_is_set(client, settings, monkeypatch):
    former_key = settings.operator_key.get_secret_value()
    monkeypatch.setattr(settings, "operator_key", None)

    response = post_upload(client, zip_files(build_pack_files()), former_key)

    assert read_error(response) == (401, "unauthorized")
