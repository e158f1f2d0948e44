import hmac

from apiflask import APIBlueprint, HTTPTokenAuth
from flask import request

from eulenpfad.config import get_settings
from eulenpfad.errors import ApiError, ErrorCode
from eulenpfad.publishing.archives import read_uploaded_archive
from eulenpfad.publishing.sources import InvalidPackError
from eulenpfad.schemas.packs import AcceptedPackUpload, PackUploadRequest
from eulenpfad.tasks.packs import enqueue_upload

MAX_UPLOAD_BYTES = 20_000_000

blueprint = APIBlueprint("pack_uploads", __name__, tag="Operator")


def verify_operator_key(token: str | None) -> bool:
    operator_key = get_settings().operator_key
    if not token or operator_key is None:
        return False
    return hmac.compare_digest(token.encode(), operator_key.get_secret_value().encode())


operator_auth = HTTPTokenAuth(name="OperatorAuth", description="The server's OPERATOR_KEY.")
operator_auth.verify_token(verify_operator_key)


@blueprint.before_request
def raise_body_limit() -> None:
    request.max_content_length = MAX_UPLOAD_BYTES


@blueprint.post("/packs")
@blueprint.auth_required(operator_auth)
@blueprint.input(PackUploadRequest, location="files", arg_name="body")
@blueprint.output(AcceptedPackUpload, status_code=202)
@blueprint.doc(operation_id="uploadPack")
def upload_pack(body: PackUploadRequest) -> AcceptedPackUpload:
    """Validate a built pack and queue its publication."""
    try:
        source = read_uploaded_archive(body.file.stream)
    except InvalidPackError as error:
        raise ApiError(ErrorCode.VALIDATION_FAILED, fields={"file": [str(error)]}) from None
    enqueue_upload(body.file)
    return AcceptedPackUpload(id=source.document.id)
