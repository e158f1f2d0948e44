"""The files that `npm run content:build` writes. The app's schema validates the exercises."""

from typing import Annotated, Literal

from pydantic import ConfigDict, Field, StringConstraints

from eulenpfad.enums import Grade, Language, Subject, Tier
from eulenpfad.schemas.common import ApiModel, TopicId

AUDIO_FILE_PATTERN = r"[0-9a-f]{16}\.mp3"

AudioFile = Annotated[str, StringConstraints(pattern=f"^{AUDIO_FILE_PATTERN}$")]


class PartialModel(ApiModel):
    """Declares the fields that the server reads and keeps all others unchanged."""

    model_config = ConfigDict(extra="allow")


class PackTopic(PartialModel):
    id: TopicId
    tier: Tier


class PackExercise(PartialModel):
    topic_id: TopicId


class PackDocument(PartialModel):
    """pack.json"""

    format_version: Literal[1]
    id: str
    subject: Subject
    grade: Grade
    tier: Tier
    topics: list[PackTopic] = Field(min_length=1)
    exercises: list[PackExercise]
    pictures: dict[str, str]


class Utterance(ApiModel):
    language: Language
    text: str = Field(min_length=1, max_length=5000)


class Pause(ApiModel):
    pause_ms: int = Field(ge=1, le=5000)


Segments = Annotated[list[Utterance | Pause], Field(min_length=1, max_length=200)]


class TopicAssets(ApiModel):
    audio_files: list[AudioFile]
    picture_ids: list[str]


class Manifest(ApiModel):
    """manifest.json"""

    speech: dict[AudioFile, Segments]
    topics: dict[TopicId, TopicAssets]
