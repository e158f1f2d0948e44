from apiflask import APIBlueprint

from eulenpfad.database import db
from eulenpfad.enums import Role
from eulenpfad.errors import ErrorCode
from eulenpfad.routes.documentation import declare_errors
from eulenpfad.routes.security import get_current_account, token_auth
from eulenpfad.schemas.assignments import (
    AssignmentSchema,
    CloseAssignmentRequest,
    CreateAssignmentRequest,
    FamilyAssignmentList,
)
from eulenpfad.services import assignments, families

blueprint = APIBlueprint("assignments", __name__)


@blueprint.get("/assignments")
@blueprint.auth_required(token_auth, roles=[Role.PARENT])
@blueprint.output(FamilyAssignmentList)
@blueprint.doc(operation_id="listFamilyAssignments")
def list_family_assignments() -> FamilyAssignmentList:
    """List the open assignments of the family's children, earliest due date first."""
    family = families.get_family(get_current_account())
    return FamilyAssignmentList(assignments=assignments.list_family_assignments(family))


@blueprint.post("/assignments")
@blueprint.auth_required(token_auth, roles=[Role.TEACHER])
@blueprint.input(CreateAssignmentRequest, arg_name="body")
@blueprint.output(AssignmentSchema, status_code=201)
@blueprint.doc(
    operation_id="createAssignment",
    extensions=declare_errors(ErrorCode.NOT_FOUND, ErrorCode.ASSIGNMENT_LIMIT_REACHED),
)
def create_assignment(body: CreateAssignmentRequest) -> AssignmentSchema:
    """Assign a topic to a class."""
    assignment = assignments.create_assignment(get_current_account(), body)
    db.session.commit()
    return AssignmentSchema.model_validate(assignment)


@blueprint.patch("/assignments/<id:assignment_id>")
@blueprint.auth_required(token_auth, roles=[Role.TEACHER])
@blueprint.input(CloseAssignmentRequest, arg_name="_body")
@blueprint.output(AssignmentSchema)
@blueprint.doc(operation_id="closeAssignment")
def close_assignment(assignment_id: str, _body: CloseAssignmentRequest) -> AssignmentSchema:
    """Close an assignment and compute the class's statistics once. Idempotent."""
    assignment = assignments.close_assignment(get_current_account(), assignment_id)
    db.session.commit()
    return AssignmentSchema.model_validate(assignment)
