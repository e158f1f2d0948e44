"""Calls every route with no token, with the other role and with another owner's ids."""

import json
from dataclasses import dataclass

import pytest

from eulenpfad.openapi import OPENAPI_PATH
from tests.support.factories import PASSWORD, build_assignment, build_profile, build_set
from tests.support.users import Parent, Teacher, read_error

OPERATIONS = {
    operation["operationId"]: (method.upper(), path)
    for path, path_item in json.loads(OPENAPI_PATH.read_text())["paths"].items()
    for method, operation in path_item.items()
}


@dataclass(frozen=True)
class AccessRule:
    user_classes: tuple
    # Whether the request names a record, so that another owner gets 404.
    names_record: bool = False


PUBLIC_OPERATIONS = {
    "getHealth",
    "checkReachability",
    "register",
    "login",
    "requestResetCode",
    "resetPassword",
    "listPacks",
}
# These depend on entitlements, assignments or the operator key. test_pack_access.py covers them.
PACK_OPERATIONS = {"downloadPack", "getTopicPack", "downloadTopicPack", "uploadPack"}
ACCESS_RULES = {
    "logout": AccessRule((Parent, Teacher)),
    "getAccount": AccessRule((Parent, Teacher)),
    "deleteAccount": AccessRule((Parent, Teacher)),
    "changePassword": AccessRule((Parent, Teacher)),
    "exportAccount": AccessRule((Parent, Teacher)),
    "removeMembership": AccessRule((Parent, Teacher), names_record=True),
    "getFamily": AccessRule((Parent,)),
    "saveProfile": AccessRule((Parent,), names_record=True),
    "deleteProfile": AccessRule((Parent,), names_record=True),
    "uploadAttempts": AccessRule((Parent,)),
    "listAttempts": AccessRule((Parent,), names_record=True),
    "listMemberships": AccessRule((Parent,)),
    "joinClass": AccessRule((Parent,), names_record=True),
    "listFamilyAssignments": AccessRule((Parent,)),
    "listClasses": AccessRule((Teacher,)),
    "createClass": AccessRule((Teacher,)),
    "getClass": AccessRule((Teacher,), names_record=True),
    "updateClass": AccessRule((Teacher,), names_record=True),
    "deleteClass": AccessRule((Teacher,), names_record=True),
    "renewInviteCode": AccessRule((Teacher,), names_record=True),
    "getClassProgress": AccessRule((Teacher,), names_record=True),
    "createAssignment": AccessRule((Teacher,), names_record=True),
    "closeAssignment": AccessRule((Teacher,), names_record=True),
}
CASES = [(name, user_class) for name in ACCESS_RULES for user_class in (Parent, Teacher)]
ALLOWED_CASES = [
    (name, user_class)
    for name, user_class in CASES
    if user_class in ACCESS_RULES[name].user_classes
]
FORBIDDEN_CASES = [case for case in CASES if case not in ALLOWED_CASES]
RECORD_CASES = [
    (name, user_class) for name, user_class in ALLOWED_CASES if ACCESS_RULES[name].names_record
]


@pytest.fixture
def record_ids(school_class, member, assignment):
    return {
        "class_id": school_class["id"],
        "profile_id": member.id,
        "membership_id": member.membership["id"],
        "assignment_id": assignment["id"],
    }


@pytest.fixture
def build_request(record_ids, school_class, member):
    """Return a builder of requests that are valid for `teacher` or for `member.parent`."""
    bodies = {
        "changePassword": {"currentPassword": PASSWORD, "newPassword": "a new password"},
        "removeMembership": {"state": "removed"},
        "saveProfile": build_profile(grade=4),
        "uploadAttempts": {"attempts": build_set(member.id)},
        "joinClass": {"profileId": member.id, "inviteCode": school_class["inviteCode"]},
        "createClass": {"name": "4a", "grade": 4},
        "updateClass": {"name": "Renamed"},
        "createAssignment": build_assignment(school_class["id"]),
        "closeAssignment": {"state": "closed"},
    }

    def build_operation_request(operation_id):
        method, path = OPERATIONS[operation_id]
        return method, path.format(**record_ids), bodies.get(operation_id)

    return build_operation_request


def test_every_operation_has_an_access_rule():
    assert set(OPERATIONS) == PUBLIC_OPERATIONS | PACK_OPERATIONS | set(ACCESS_RULES)


@pytest.mark.parametrize(("operation_id", "user_class"), ALLOWED_CASES)
def test_owner_is_allowed(teacher, member, build_request, operation_id, user_class):
    owner = teacher if user_class is Teacher else member.parent

    assert owner.request(*build_request(operation_id)).is_success


@pytest.mark.parametrize("operation_id", ACCESS_RULES)
def test_missing_token_is_unauthorized(client, build_request, operation_id):
    method, path, body = build_request(operation_id)

    assert read_error(client.request(method, path, json=body)) == (401, "unauthorized")


@pytest.mark.parametrize(("operation_id", "user_class"), FORBIDDEN_CASES)
def test_other_role_is_forbidden(client, build_request, operation_id, user_class):
    response = user_class(client).request(*build_request(operation_id))

    assert read_error(response) == (403, "forbidden")


@pytest.mark.parametrize(("operation_id", "user_class"), RECORD_CASES)
def test_another_owners_record_is_not_found_and_unchanged(
    client, database, build_request, operation_id, user_class
):
    other_user = user_class(client)
    rows_before = database.dump_rows()

    response = other_user.request(*build_request(operation_id))

    assert read_error(response) == (404, "not_found")
    assert database.dump_rows() == rows_before


@pytest.mark.parametrize(
    ("operation_id", "user_class"), [case for case in ALLOWED_CASES if case not in RECORD_CASES]
)
def test_response_omits_other_owners_records(
    client, record_ids, build_request, operation_id, user_class
):
    response = user_class(client).request(*build_request(operation_id))

    assert response.is_success
    assert [record_id for record_id in record_ids.values() if record_id in response.text] == []
