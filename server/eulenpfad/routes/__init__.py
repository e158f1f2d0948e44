"""HTTP routes, one blueprint per resource."""

from eulenpfad.routes import (
    account,
    assignments,
    attempts,
    auth,
    classes,
    families,
    health,
    memberships,
    pack_uploads,
    packs,
)

BLUEPRINTS = (
    health.blueprint,
    auth.blueprint,
    account.blueprint,
    families.blueprint,
    attempts.blueprint,
    classes.blueprint,
    memberships.blueprint,
    assignments.blueprint,
    packs.blueprint,
    pack_uploads.blueprint,
)
