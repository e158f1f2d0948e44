from apiflask import APIBlueprint, EmptySchema

from eulenpfad.database import db
from eulenpfad.enums import Role
from eulenpfad.routes.security import get_current_account, token_auth
from eulenpfad.schemas.classes import (
    ClassDetail,
    ClassList,
    ClassOverview,
    CreateClassRequest,
    UpdateClassRequest,
)
from eulenpfad.services import classes

blueprint = APIBlueprint("classes", __name__)


@blueprint.get("/classes")
@blueprint.auth_required(token_auth, roles=[Role.TEACHER])
@blueprint.output(ClassList)
@blueprint.doc(operation_id="listClasses")
def list_classes() -> ClassList:
    """List the teacher's classes, oldest first."""
    return ClassList(classes=classes.list_classes(get_current_account()))


@blueprint.post("/classes")
@blueprint.auth_required(token_auth, roles=[Role.TEACHER])
@blueprint.input(CreateClassRequest, arg_name="body")
@blueprint.output(ClassDetail, status_code=201)
@blueprint.doc(operation_id="createClass")
def create_class(body: CreateClassRequest) -> ClassDetail:
    """Create a class with a new invitation code."""
    teacher = get_current_account()
    school_class = classes.create_class(teacher, body.name, body.grade)
    db.session.commit()
    return classes.describe_class(teacher, school_class.id)


@blueprint.get("/classes/<id:class_id>")
@blueprint.auth_required(token_auth, roles=[Role.TEACHER])
@blueprint.output(ClassDetail)
@blueprint.doc(operation_id="getClass")
def get_class(class_id: str) -> ClassDetail:
    """Get a class with its assignments, newest first."""
    return classes.describe_class(get_current_account(), class_id)


@blueprint.patch("/classes/<id:class_id>")
@blueprint.auth_required(token_auth, roles=[Role.TEACHER])
@blueprint.input(UpdateClassRequest, arg_name="body")
@blueprint.output(ClassDetail)
@blueprint.doc(operation_id="updateClass")
def update_class(class_id: str, body: UpdateClassRequest) -> ClassDetail:
    """Change a class's name or grade."""
    teacher = get_current_account()
    classes.update_class(classes.lock_class(teacher, class_id), body)
    db.session.commit()
    return classes.describe_class(teacher, class_id)


@blueprint.delete("/classes/<id:class_id>")
@blueprint.auth_required(token_auth, roles=[Role.TEACHER])
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(operation_id="deleteClass")
def delete_class(class_id: str) -> str:
    """Delete a class with its memberships, assignments and results. Attempts stay."""
    classes.delete_class(classes.lock_class(get_current_account(), class_id))
    db.session.commit()
    return ""


@blueprint.post("/classes/<id:class_id>/invite-code")
@blueprint.auth_required(token_auth, roles=[Role.TEACHER])
@blueprint.output(ClassDetail)
@blueprint.doc(operation_id="renewInviteCode")
def renew_invite_code(class_id: str) -> ClassDetail:
    """Replace the invitation code. Existing members stay."""
    teacher = get_current_account()
    classes.renew_invite_code(classes.lock_class(teacher, class_id))
    db.session.commit()
    return classes.describe_class(teacher, class_id)


@blueprint.get("/classes/<id:class_id>/progress")
@blueprint.auth_required(token_auth, roles=[Role.TEACHER])
@blueprint.output(ClassOverview)
@blueprint.doc(operation_id="getClassProgress")
def get_class_progress(class_id: str) -> ClassOverview:
    """Get a class with its completion per assignment, topic and pseudonym."""
    return classes.get_class_overview(get_current_account(), class_id)
