from apiflask import APIBlueprint, EmptySchema
from sqlalchemy import select

from eulenpfad.database import db
from eulenpfad.schemas.health import Health

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health")
@blueprint.output(Health)
@blueprint.doc(operation_id="getHealth")
def get_health() -> Health:
    """Check that the server can query its database."""
    db.session.execute(select(1))
    return Health(status="ok")


@blueprint.get("/health/reachability")
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(operation_id="checkReachability")
def check_reachability() -> str:
    """Answer the app's connectivity probe (HEAD or GET) without using the database."""
    return ""
