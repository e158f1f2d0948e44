from apiflask.fields import UploadFile
from pydantic import Field

from eulenpfad.enums import Grade, Subject, Tier
from eulenpfad.schemas.common import ApiModel

PACK_ID_PATTERN = f"(?:{'|'.join(Subject)})-[1-4]-(?:{'|'.join(Tier)})"
MAX_VERSION = 2**31 - 1


class PackVersionSchema(ApiModel):
    id: str = Field(description="`<subject>-<grade>-<tier>`, or a single-topic pack's topic id.")
    subject: Subject
    grade: Grade
    tier: Tier
    version: int
    size_bytes: int
    sha256: str = Field(description="The zip file's SHA-256 in lower-case hexadecimal.")
    has_speech: bool


class PackList(ApiModel):
    packs: list[PackVersionSchema]


class PackFileQuery(ApiModel):
    version: int | None = Field(
        default=None,
        ge=1,
        le=MAX_VERSION,
        description="The version whose sha256 the client expects. The default is the current one.",
    )


class ReceiptHeaders(ApiModel):
    x_receipt: str | None = Field(
        default=None, alias="X-Receipt", description="The opaque receipt of a purchase."
    )


class PackUploadRequest(ApiModel):
    file: UploadFile = Field(description="A zip file of one directory in content/dist.")


class AcceptedPackUpload(ApiModel):
    id: str = Field(description="The pack that a worker will publish.")
