from collections.abc import Iterator

from sqlalchemy import select

from eulenpfad.clock import get_now
from eulenpfad.database import db
from eulenpfad.enums import MembershipState
from eulenpfad.models import Account, AssignmentResult, Family, Profile
from eulenpfad.schemas.attempts import MAX_PAGE_SIZE, AttemptSchema
from eulenpfad.schemas.exports import AccountExport, AssignmentResultSchema
from eulenpfad.services import accounts, attempts, classes, families, memberships


def list_results(family: Family) -> list[AssignmentResultSchema]:
    results = db.session.scalars(
        select(AssignmentResult)
        .join(Profile)
        .where(Profile.family_id == family.id)
        .order_by(AssignmentResult.completed_at)
    )
    return [AssignmentResultSchema.model_validate(result) for result in results]


def build_export(account: Account) -> AccountExport:
    """Collect everything except the attempts, which `stream_export` adds."""
    family = account.family
    return AccountExport(
        exported_at=get_now(),
        account=accounts.describe_account(account),
        classes=[
            classes.describe_class(account, item.id) for item in classes.list_classes(account)
        ],
        family=families.describe_family(family) if family else None,
        memberships=memberships.list_memberships(family, list(MembershipState)) if family else [],
        assignment_results=list_results(family) if family else [],
        attempts=[],
    )


def iterate_attempt_pages(profile_id: str) -> Iterator[list[AttemptSchema]]:
    cursor = 0
    while (page := attempts.get_attempt_page(profile_id, cursor, MAX_PAGE_SIZE)).attempts:
        # Return the connection to the pool while the client receives the page.
        db.session.close()
        yield page.attempts
        cursor = page.next_cursor


def stream_export(export: AccountExport) -> Iterator[str]:
    """Yield `export` as JSON with its attempts, holding one page of them in memory at a time."""
    yield export.model_dump_json(by_alias=True, exclude={"attempts"}).removesuffix("}")
    yield ',"attempts":['
    separator = ""
    for profile in export.family.profiles if export.family else []:
        for page in iterate_attempt_pages(profile.id):
            yield separator + ",".join(attempt.model_dump_json(by_alias=True) for attempt in page)
            separator = ","
    yield "]}"
