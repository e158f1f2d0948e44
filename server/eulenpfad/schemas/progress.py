from typing import Annotated

from pydantic import Field

from eulenpfad.schemas.assignments import AssignmentSchema
from eulenpfad.schemas.common import ApiModel, Id, TopicId
from eulenpfad.schemas.families import Pseudonym
from eulenpfad.schemas.memberships import PseudonymNumber

CompletionPercent = Annotated[
    int | None, Field(description="From 0 to 100, of active members. Null for an empty class.")
]


class ClassMember(ApiModel):
    membership_id: Id
    pseudonym: Pseudonym
    pseudonym_number: PseudonymNumber


class AssignmentProgress(AssignmentSchema):
    completed_count: int
    completion_percent: CompletionPercent
    completed_membership_ids: list[Id] = Field(description="In the order of the member list.")


class ClassTopicProgress(ApiModel):
    topic_id: TopicId
    assignment_count: int
    completed_count: int = Field(description="The sum over the topic's assignments.")
    completion_percent: CompletionPercent


class ClassProgress(ApiModel):
    class_id: Id
    member_count: int
    members: list[ClassMember] = Field(description="Active members, sorted by pseudonym id.")
    assignments: list[AssignmentProgress] = Field(description="Newest first.")
    topics: list[ClassTopicProgress]
