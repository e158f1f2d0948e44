from unittest.mock import patch

import pytest
from sqlalchemy.exc import OperationalError

from tests.support.factories import PASSWORD, build_assignment, build_profile
from tests.support.users import read_body, read_error


def read_invalid_fields(response):
    assert read_error(response) == (422, "validation_failed")
    return list(response.json()["fields"])


def test_health_reports_ok(client):
    assert read_body(client.get("/health")) == {"status": "ok"}


def test_reachability_answers_head_without_the_database(client, database):
    with database.record_statements() as statements:
        response = client.head("/health/reachability")

    assert (response.status_code, statements) == (204, [])


@pytest.mark.parametrize(
    ("error", "expected"),
    [
        (OperationalError("SELECT 1", None, ConnectionError()), (503, "service_unavailable")),
        (RuntimeError("unexpected"), (500, "internal_error")),
    ],
)
def test_server_failure_has_the_error_format(client, database, error, expected):
    with patch.object(database.engine, "connect", side_effect=error):
        assert read_error(client.get("/health")) == expected


def test_unknown_path_has_the_error_format(client):
    assert read_error(client.get("/unknown")) == (404, "not_found")


def test_unsupported_method_has_the_error_format(client):
    assert read_error(client.put("/health")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    ("origin", "expected"),
    [("https://app.example.org", "https://app.example.org"), ("https://other.example.org", None)],
)
def test_cors_allows_only_configured_origins(client, origin, expected):
    response = client.get("/account", headers={"Origin": origin})

    assert response.headers.get("Access-Control-Allow-Origin") == expected


def test_body_above_512_kib_is_refused(client):
    response = client.post("/auth/login", content=b" " * (512 * 1024 + 1))

    assert read_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"\xff", b'{"email": "\\ud800"}', b'{"email": NaN}', b"[" * 100_000],
    ids=["empty", "truncated", "not UTF-8", "lone surrogate", "NaN", "deeply nested"],
)
def test_malformed_json_is_a_bad_request(client, content):
    assert read_error(client.post("/auth/login", content=content)) == (400, "bad_request")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "anna"),
        ("email", "anna@example.org\r\nBcc: ben@example.org"),
        ("password", "1234567"),
        ("password", "a" * 129),
        ("password", "password\x00suffix"),
        ("role", "admin"),
    ],
)
def test_register_names_the_invalid_field(client, field, value):
    body = {"email": "anna@example.org", "password": PASSWORD, "role": "parent", field: value}

    assert read_invalid_fields(client.post("/auth/register", json=body)) == [field]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("pseudonym", "Mia Muster"),
        ("pseudonym", "swift-mia"),
        ("avatarId", "photo.jpg"),
        ("outfitId", "cape"),
        ("grade", 5),
        ("defaultDifficulty", 0),
        ("createdAt", "yesterday"),
    ],
)
def test_save_profile_names_the_invalid_field(parent, child, field, value):
    assert read_invalid_fields(parent.put(child.path, build_profile(**{field: value}))) == [field]


@pytest.mark.parametrize("name", ["", "   ", "a" * 41, "2\x00b", 2])
def test_create_class_names_an_invalid_name(teacher, name):
    assert read_invalid_fields(teacher.post("/classes", {"name": name, "grade": 2})) == ["name"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("topicId", "mathematics-5-brueche"),
        ("difficulty", 4),
        ("dueDate", "2020-01-01"),
        ("dueDate", "9999-12-31"),
    ],
)
def test_create_assignment_names_the_invalid_field(teacher, school_class, field, value):
    body = build_assignment(school_class["id"], **{field: value})

    assert read_invalid_fields(teacher.post("/assignments", body)) == [field]


@pytest.mark.parametrize(("field", "value"), [("cursor", "x"), ("cursor", 2**63), ("limit", 1001)])
def test_list_attempts_names_the_invalid_parameter(parent, child, field, value):
    assert read_invalid_fields(parent.get(f"{child.path}/attempts?{field}={value}")) == [field]
