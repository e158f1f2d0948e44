"""Builds openapi.json. `python -m eulenpfad.openapi` rewrites the committed file."""

import json
import re
from collections import defaultdict
from pathlib import Path
from typing import Any

from eulenpfad.api import create_api
from eulenpfad.errors import STATUS_AND_MESSAGE, ErrorCode
from eulenpfad.routes.documentation import ERROR_CODES_KEY
from eulenpfad.schemas.common import ErrorResponse

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"
REFERENCE_PREFIX = "#/components/schemas/"

JsonObject = dict[str, Any]


def list_error_codes(operation: JsonObject) -> list[ErrorCode]:
    """Return the route's declared codes and those that follow from its inputs and security."""
    codes = {*operation.get(ERROR_CODES_KEY, []), ErrorCode.SERVICE_UNAVAILABLE}
    locations = {parameter["in"] for parameter in operation["parameters"]}
    if "requestBody" in operation:
        codes |= {ErrorCode.BAD_REQUEST, ErrorCode.PAYLOAD_TOO_LARGE, ErrorCode.VALIDATION_FAILED}
    if locations - {"path"}:
        codes.add(ErrorCode.VALIDATION_FAILED)
    if "path" in locations:
        codes.add(ErrorCode.NOT_FOUND)
    for roles_by_scheme in operation.get("security", []):
        codes |= {ErrorCode.UNAUTHORIZED, ErrorCode.ACCOUNT_DELETED}
        if any(roles_by_scheme.values()):
            codes.add(ErrorCode.FORBIDDEN)
    return [code for code in ErrorCode if code in codes]


def add_error_responses(operation: JsonObject) -> None:
    operation[ERROR_CODES_KEY] = list_error_codes(operation)
    descriptions: dict[int, list[str]] = defaultdict(list)
    for code in operation[ERROR_CODES_KEY]:
        status, message = STATUS_AND_MESSAGE[code]
        descriptions[status].append(f"`{code}`: {message}")
    for status, lines in descriptions.items():
        operation["responses"][str(status)] = {
            "description": " ".join(lines),
            "content": {
                "application/json": {"schema": {"$ref": f"{REFERENCE_PREFIX}ErrorResponse"}}
            },
        }


def shorten_schema_name(name: str) -> str:
    """Map APIFlask's name for a nested model, `Family.ProfileSchema`, to `Profile`."""
    return name.rpartition(".")[2].removesuffix("Schema")


def render_openapi() -> str:
    document: JsonObject = json.loads(json.dumps(create_api().spec))
    for path_item in document["paths"].values():
        for operation in path_item.values():
            add_error_responses(operation)
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True

    error_schema = ErrorResponse.model_json_schema(ref_template=REFERENCE_PREFIX + "{model}")
    schemas = document["components"]["schemas"] | error_schema.pop("$defs")
    schemas["ErrorResponse"] = error_schema
    document["components"]["schemas"] = {
        shorten_schema_name(name): schema for name, schema in schemas.items()
    }
    # Sorted because APIFlask's order of security schemes varies between runs.
    for kind, components in document["components"].items():
        document["components"][kind] = dict(sorted(components.items()))
    document["paths"] = dict(sorted(document["paths"].items()))
    return re.sub(
        rf"(?<={REFERENCE_PREFIX})[\w.]+",
        lambda match: shorten_schema_name(match[0]),
        json.dumps(document, indent=2) + "\n",
    )


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")
