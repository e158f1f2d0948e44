import hypothesis
import pytest
import schemathesis
from hypothesis import strategies
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from eulenpfad.openapi import OPENAPI_PATH, render_openapi
from tests.support.packs import FREE_PACK_ID, FREE_TOPIC_ID

SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


def test_committed_openapi_file_matches_the_code():
    is_current = OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi()

    assert is_current, "openapi.json is stale: run `poetry run python -m eulenpfad.openapi`"


def build_case_strategy(operation):
    """Generate valid requests, and invalid ones too where there is a body or a query."""
    has_input = bool(operation.body or operation.query)
    modes = list(GenerationMode) if has_input else [GenerationMode.POSITIVE]
    return strategies.one_of([operation.as_strategy(generation_mode=mode) for mode in modes])


def substitute_values(data, replacements):
    """Return `data` with the value of every key in `replacements` replaced, at any depth."""
    if isinstance(data, list):
        return [substitute_values(item, replacements) for item in data]
    if isinstance(data, dict):
        return {
            key: replacements.get(key) or substitute_values(value, replacements)
            for key, value in data.items()
        }
    return data


@pytest.fixture
def existing_values(school_class, member, assignment, published_packs):
    """Values that let a generated request pass the ownership checks and reach its service."""
    return {
        "class_id": school_class["id"],
        "classId": school_class["id"],
        "profile_id": member.id,
        "profileId": member.id,
        "membership_id": member.membership["id"],
        "assignment_id": assignment["id"],
        "pack_id": FREE_PACK_ID,
        "topic_id": FREE_TOPIC_ID,
        "dueDate": assignment["dueDate"],
    }


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
@hypothesis.given(data=strategies.data(), uses_existing_values=strategies.booleans())
@hypothesis.seed(1)
@hypothesis.settings(
    max_examples=25,
    database=None,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_generated_request_gets_a_documented_response(
    app, settings, teacher, member, existing_values, operation, data, uses_existing_values
):
    case = data.draw(build_case_strategy(operation))
    definition = operation.definition.raw
    token = member.parent.token
    if definition.get("security") == [{"BearerAuth": ["teacher"]}]:
        token = teacher.token
    elif definition.get("security") == [{"OperatorAuth": []}]:
        token = settings.operator_key.get_secret_value()
    if uses_existing_values:
        case.path_parameters = substitute_values(case.path_parameters, existing_values)
        case.body = substitute_values(case.body, existing_values)
    app.extensions["collaborators"].rate_limit_storage.reset()

    response = case.call(app=app, headers={"Authorization": f"Bearer {token}"})

    case.validate_response(
        response, checks=[not_a_server_error, status_code_conformance, response_schema_conformance]
    )
