from datetime import datetime

import click
from flask.cli import AppGroup

from eulenpfad.clock import get_end_of_day, get_school_date
from eulenpfad.database import db
from eulenpfad.enums import Role, Tier
from eulenpfad.models import Family
from eulenpfad.schemas.auth import normalize_email
from eulenpfad.services import accounts, families

entitlement_group = AppGroup("entitlement", help="Grant or end a family's full tier.")

email_option = click.option(
    "--email",
    type=normalize_email,
    metavar="ADDRESS",
    prompt="Parent's email address",
    help="Prompted for when omitted, which keeps it out of the shell history.",
)


def lock_family_by_email(email: str) -> Family:
    account = accounts.find_account(email, Role.PARENT)
    if account is None:
        raise click.ClickException("No parent account has this email address.")
    return families.lock_family(account)


@entitlement_group.command("grant")
@email_option
@click.option(
    "--until",
    type=click.DateTime(["%Y-%m-%d", "%d.%m.%Y"]),
    help="The last day, in Europe/Berlin. Without it the grant does not expire.",
)
def grant_full_tier(email: str, until: datetime | None) -> None:
    """Give a family the full tier."""
    if until is not None and until.date() < get_school_date():
        raise click.BadParameter(f"{until.date()} is in the past.", param_hint="--until")
    family = lock_family_by_email(email)
    families.set_entitlement(family, Tier.FULL, get_end_of_day(until.date()) if until else None)
    db.session.commit()
    duration = f"until {until.date()}" if until else "without expiry"
    click.echo(f"Family {family.id} has the full tier {duration}.")


@entitlement_group.command("end")
@email_option
def end_full_tier(email: str) -> None:
    """Return a family to the free tier."""
    family = lock_family_by_email(email)
    families.set_entitlement(family, Tier.FREE)
    db.session.commit()
    click.echo(f"Family {family.id} has the free tier.")
