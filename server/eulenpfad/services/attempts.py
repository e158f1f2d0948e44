from collections.abc import Sequence

from pydantic import TypeAdapter
from sqlalchemy import bindparam, column, func, select
from sqlalchemy.dialects.postgresql import insert

from eulenpfad.database import db
from eulenpfad.models import Attempt, AuthSession, Profile
from eulenpfad.schemas.attempts import (
    AttemptBatchResult,
    AttemptPage,
    AttemptSchema,
    InvalidAttempt,
    RejectedAttempt,
    RejectionCode,
)
from eulenpfad.services import families, results
from eulenpfad.sockets import events

ATTEMPT_LIST = TypeAdapter(list[AttemptSchema])
ATTEMPT_COLUMNS = [Attempt.__table__.columns[name] for name in AttemptSchema.model_fields]

# FOR NO KEY UPDATE: a family's uploads commit one after another, and a deletion waits for them.
# The order is the one in which deleting an account locks its profiles.
LOCK_PROFILE_IDS = families.SELECT_PROFILES.with_only_columns(Profile.id).with_for_update(
    key_share=True
)
# The batch is bound as one JSON parameter, so one cached statement serves every batch size.
UPLOADED_ROWS = (
    func.json_to_recordset(bindparam("attempts_json"))
    .table_valued(*(column(source.name, source.type) for source in ATTEMPT_COLUMNS))
    .render_derived(with_types=True)
)
INSERT_ATTEMPTS = (
    insert(Attempt).from_select(ATTEMPT_COLUMNS, select(UPLOADED_ROWS)).on_conflict_do_nothing()
)
SELECT_ATTEMPTS = (
    select(Attempt.sequence_number, *ATTEMPT_COLUMNS)
    .where(Attempt.profile_id == bindparam("profile_id"))
    .where(Attempt.sequence_number > bindparam("cursor"))
    .order_by(Attempt.sequence_number)
    .limit(bindparam("limit"))
)


def store_attempts(
    sender: AuthSession, items: Sequence[AttemptSchema | InvalidAttempt]
) -> AttemptBatchResult:
    """Store the valid items of a batch."""
    family = families.get_family(sender.account)
    profile_ids = db.session.scalars(LOCK_PROFILE_IDS, {"family_id": family.id}).all()
    accepted: list[AttemptSchema] = []
    rejected: dict[int, AttemptSchema | InvalidAttempt] = {}
    for index, item in enumerate(items):
        if isinstance(item, AttemptSchema) and item.profile_id in profile_ids:
            accepted.append(item)
        else:
            rejected[index] = item

    attempts_json = ATTEMPT_LIST.dump_json(accepted).decode()
    db.session.connection().execute(INSERT_ATTEMPTS, {"attempts_json": attempts_json})
    results.record_results(accepted)
    events.notify_upload(sender, {attempt.profile_id for attempt in accepted})

    deleted_profile_ids = families.list_deleted_profile_ids(family) if rejected else []
    return AttemptBatchResult(
        accepted_ids=[attempt.id for attempt in accepted],
        rejected=[
            describe_rejection(index, item, deleted_profile_ids) for index, item in rejected.items()
        ],
    )


def describe_rejection(
    index: int, item: AttemptSchema | InvalidAttempt, deleted_profile_ids: list[str]
) -> RejectedAttempt:
    if isinstance(item, InvalidAttempt):
        return RejectedAttempt(
            index=index, id=item.id, code=RejectionCode.VALIDATION_FAILED, fields=item.fields
        )
    is_deleted = item.profile_id in deleted_profile_ids
    code = RejectionCode.PROFILE_DELETED if is_deleted else RejectionCode.PROFILE_NOT_FOUND
    return RejectedAttempt(index=index, id=item.id, code=code, fields={})


def get_attempt_page(profile_id: str, cursor: int, limit: int) -> AttemptPage:
    """Return up to `limit` attempts that were stored after `cursor`, in upload order."""
    parameters = {"profile_id": profile_id, "cursor": cursor, "limit": limit + 1}
    rows = db.session.execute(SELECT_ATTEMPTS, parameters).all()
    page_rows = rows[:limit]
    return AttemptPage(
        attempts=ATTEMPT_LIST.validate_python(page_rows, by_alias=False, by_name=True),
        next_cursor=page_rows[-1].sequence_number if page_rows else cursor,
        has_more=len(rows) > limit,
    )
