"""Reads and validates a built pack, and splits it into single-topic packs."""

import re
from collections.abc import Iterable
from dataclasses import dataclass, field
from importlib.resources.abc import Traversable
from typing import TypeVar

from pydantic import BaseModel, ValidationError

from eulenpfad.publishing.bitrates import choose_bitrate_kbps
from eulenpfad.schemas.built_packs import (
    AUDIO_FILE_PATTERN,
    Manifest,
    PackDocument,
    PackTopic,
    Segments,
    TopicAssets,
)
from eulenpfad.schemas.packs import PACK_ID_PATTERN

DOCUMENT_FILE = "pack.json"
MANIFEST_FILE = "manifest.json"
AUDIO_DIRECTORY = "audio"
MAX_FILE_BYTES = 20_000_000

Model = TypeVar("Model", bound=BaseModel)


class InvalidPackError(Exception):
    pass


@dataclass(frozen=True, kw_only=True)
class PackSource:
    document: PackDocument
    # Both are keyed by audio file name.
    speech: dict[str, Segments]
    tones: dict[str, bytes]
    bitrate_kbps: int
    is_single_topic: bool = False
    topic_sources: list["PackSource"] = field(default_factory=list)


def encode_document(document: PackDocument) -> bytes:
    return document.model_dump_json(by_alias=True).encode()


def read_file(directory: Traversable, name: str) -> bytes:
    path = directory / name
    if not path.is_file():
        raise InvalidPackError(f"{name} is missing")
    with path.open("rb") as file:
        data = file.read(MAX_FILE_BYTES + 1)
    if len(data) > MAX_FILE_BYTES:
        raise InvalidPackError(f"{name} exceeds {MAX_FILE_BYTES} bytes")
    return data


def parse_file(directory: Traversable, name: str, model: type[Model]) -> Model:
    try:
        return model.model_validate_json(read_file(directory, name))
    except ValidationError as error:
        first_error = error.errors()[0]
        location = "/".join([name, *map(str, first_error["loc"])])
        raise InvalidPackError(f"{location}: {first_error['msg']}") from None


def check_ids(document: PackDocument) -> None:
    """Keep a pack from replacing another pack, or a topic of another subject or grade."""
    prefix = f"{document.subject}-{document.grade}-"
    if document.id != prefix + document.tier:
        raise InvalidPackError(f"{DOCUMENT_FILE}/id: expected {prefix}{document.tier}")
    for topic in document.topics:
        if not topic.id.startswith(prefix) or re.fullmatch(PACK_ID_PATTERN, topic.id):
            raise InvalidPackError(f"{topic.id} is not a valid topic id in {document.id}")


def check_references(names: Iterable[str], known_names: Iterable[str], file_name: str) -> None:
    if missing_names := set(names).difference(known_names):
        raise InvalidPackError(f"{min(missing_names)} is missing from {file_name}")


def check_manifest(manifest: Manifest, document: PackDocument) -> None:
    check_references((topic.id for topic in document.topics), manifest.topics, MANIFEST_FILE)
    check_references(
        re.findall(f'"({AUDIO_FILE_PATTERN})"', document.model_dump_json()),
        list_audio_files(manifest),
        MANIFEST_FILE,
    )
    for assets in manifest.topics.values():
        check_references(assets.picture_ids, document.pictures, DOCUMENT_FILE)


def list_audio_files(manifest: Manifest) -> set[str]:
    return {name for assets in manifest.topics.values() for name in assets.audio_files}


def extract_topic(source: PackSource, topic: PackTopic, assets: TopicAssets) -> PackSource:
    document = source.document
    topic_fields = {
        "id": topic.id,
        "topics": [topic],
        "exercises": [exercise for exercise in document.exercises if exercise.topic_id == topic.id],
        "pictures": {name: document.pictures[name] for name in assets.picture_ids},
    }
    return PackSource(
        document=document.model_copy(update=topic_fields),
        speech={name: source.speech[name] for name in assets.audio_files if name in source.speech},
        tones={name: source.tones[name] for name in assets.audio_files if name in source.tones},
        bitrate_kbps=source.bitrate_kbps,
        is_single_topic=True,
    )


def read_pack_source(directory: Traversable) -> PackSource:
    """Read a built pack from a directory on disk or in a zip file."""
    document = parse_file(directory, DOCUMENT_FILE, PackDocument)
    manifest = parse_file(directory, MANIFEST_FILE, Manifest)
    check_ids(document)
    check_manifest(manifest, document)

    tone_files = sorted(list_audio_files(manifest).difference(manifest.speech))
    tones = {name: read_file(directory, f"{AUDIO_DIRECTORY}/{name}") for name in tone_files}
    other_files = [encode_document(document), *tones.values()]
    source = PackSource(
        document=document,
        speech=manifest.speech,
        tones=tones,
        bitrate_kbps=choose_bitrate_kbps(document.tier, manifest.speech.values(), other_files),
    )
    # A full pack repeats the free topics, whose single-topic packs come from the free pack.
    source.topic_sources.extend(
        extract_topic(source, topic, manifest.topics[topic.id])
        for topic in document.topics
        if topic.tier is document.tier
    )
    return source
