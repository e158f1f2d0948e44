from typing import Any

from apiflask import APIBlueprint
from flask import Response, request, send_file

from eulenpfad.collaborators import get_collaborators
from eulenpfad.enums import Tier
from eulenpfad.errors import ApiError, ErrorCode
from eulenpfad.models import PackVersion
from eulenpfad.routes.documentation import declare_errors
from eulenpfad.routes.security import get_current_account, token_auth, verify_token
from eulenpfad.schemas.packs import PackFileQuery, PackList, PackVersionSchema, ReceiptHeaders
from eulenpfad.services import packs

IMMUTABLE = "max-age=31536000, immutable"
ZIP_CONTENT = {"application/zip": {"schema": {"type": "string", "format": "binary"}}}
FILE_RESPONSES: dict[int, Any] = {
    200: {"description": "The zip file.", "content": ZIP_CONTENT},
    206: {"description": "The bytes that Range selects.", "content": ZIP_CONTENT},
    304: {"description": "If-None-Match holds the file's ETag."},
}

blueprint = APIBlueprint("packs", __name__)


def check_entitlement(receipt: str | None) -> None:
    """Check `receipt` before the token, so that an expired sign-in does not block a buyer."""
    if receipt and get_collaborators().receipt_verifier.verify_receipt(receipt):
        return
    auth_session = verify_token(request.authorization.token if request.authorization else None)
    if auth_session is None or not packs.is_entitled(auth_session.account):
        raise ApiError(ErrorCode.ENTITLEMENT_REQUIRED)


def send_pack_file(pack_version: PackVersion, query: PackFileQuery) -> Response:
    response = send_file(
        packs.get_file_path(pack_version), mimetype="application/zip", etag=pack_version.sha256
    )
    is_public = pack_version.tier is Tier.FREE and not pack_version.is_single_topic
    scope = "public" if is_public else "private"
    freshness = "no-cache" if query.version is None else IMMUTABLE
    response.headers["Cache-Control"] = f"{scope}, {freshness}"
    return response


@blueprint.get("/packs")
@blueprint.output(PackList)
@blueprint.doc(operation_id="listPacks")
def list_packs() -> PackList:
    """List the current version of every pack, ordered by subject, grade and tier."""
    return PackList.model_validate({"packs": packs.list_current_packs()})


@blueprint.get("/packs/<pack_id:pack_id>/file")
@blueprint.input(PackFileQuery, location="query", arg_name="query")
@blueprint.input(ReceiptHeaders, location="headers", arg_name="headers")
@blueprint.doc(
    operation_id="downloadPack",
    responses=FILE_RESPONSES,
    security=[{}, {token_auth.name: []}],
    extensions=declare_errors(ErrorCode.ENTITLEMENT_REQUIRED, ErrorCode.RANGE_NOT_SATISFIABLE),
)
def download_pack(pack_id: str, query: PackFileQuery, headers: ReceiptHeaders) -> Response:
    """Download a pack. A full pack needs an accepted receipt or an entitled family's token."""
    pack_version = packs.get_version(pack_id, query.version)
    if pack_version.tier is Tier.FULL:
        check_entitlement(headers.x_receipt)
    return send_pack_file(pack_version, query)


@blueprint.get("/topics/<topic_id:topic_id>/pack")
@blueprint.auth_required(token_auth)
@blueprint.output(PackVersionSchema)
@blueprint.doc(operation_id="getTopicPack")
def get_topic_pack(topic_id: str) -> PackVersionSchema:
    """Describe a single-topic pack, to a teacher or a family with an open assignment of it."""
    pack_version = packs.get_topic_version(get_current_account(), topic_id)
    return PackVersionSchema.model_validate(pack_version)


@blueprint.get("/topics/<topic_id:topic_id>/pack/file")
@blueprint.auth_required(token_auth)
@blueprint.input(PackFileQuery, location="query", arg_name="query")
@blueprint.doc(
    operation_id="downloadTopicPack",
    responses=FILE_RESPONSES,
    extensions=declare_errors(ErrorCode.RANGE_NOT_SATISFIABLE),
)
def download_topic_pack(topic_id: str, query: PackFileQuery) -> Response:
    """Download a single-topic pack, as a teacher or a family with an open assignment of it."""
    pack_version = packs.get_topic_version(get_current_account(), topic_id, query.version)
    return send_pack_file(pack_version, query)
