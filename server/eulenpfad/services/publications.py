"""Publishes built packs as versioned zip files."""

import hashlib
from collections.abc import Callable, Mapping
from datetime import timedelta
from pathlib import Path

from sqlalchemy import delete, func, select

from eulenpfad.clock import get_now
from eulenpfad.config import get_settings
from eulenpfad.database import db
from eulenpfad.models import PackVersion
from eulenpfad.publishing.archives import build_archive
from eulenpfad.publishing.clip_cache import load_clips
from eulenpfad.publishing.files import write_file_atomically
from eulenpfad.publishing.sources import PackSource, encode_document
from eulenpfad.services import packs

SUPERSEDED_VERSION_LIFETIME = timedelta(hours=24)


def publish_pack(
    source: PackSource,
    *,
    with_speech: bool = True,
    on_clip_loaded: Callable[[], None] = lambda: None,
) -> PackVersion:
    """Publish a pack and its single-topic packs, and return the pack's current version."""
    clips = None
    if with_speech:
        clips = {}
        cache_directory = get_settings().clip_cache_directory
        for name, data in load_clips(source.speech, source.bitrate_kbps, cache_directory):
            clips[name] = data
            on_clip_loaded()

    # An advisory lock, because a pack's first version has no row to lock.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(source.document.id))))
    for topic_source in source.topic_sources:
        store_version(topic_source, clips)
    return store_version(source, clips)


def store_version(source: PackSource, clips: Mapping[str, bytes] | None) -> PackVersion:
    """Store one zip file, with speech unless `clips` is None. Equal bytes keep their version."""
    document = encode_document(source.document)
    speech = {} if clips is None else {name: clips[name] for name in source.speech}
    archive = build_archive(document, source.tones | speech)
    current = packs.find_version(source.document.id)
    candidate = PackVersion(
        id=source.document.id,
        version=current.version + 1 if current else 1,
        is_single_topic=source.is_single_topic,
        subject=source.document.subject,
        grade=source.document.grade,
        tier=source.document.tier,
        has_speech=clips is not None,
        size_bytes=len(archive),
        sha256=hashlib.sha256(archive).hexdigest(),
        document_sha256=hashlib.sha256(document).hexdigest(),
    )
    if current is not None:
        if only_removes_speech(current, candidate):
            return current
        if current.sha256 == candidate.sha256:
            # Writing it again restores a lost or damaged file.
            write_file_atomically(packs.get_file_path(current), archive)
            return current
        current.superseded_at = candidate.published_at
    write_file_atomically(packs.get_file_path(candidate), archive)
    db.session.add(candidate)
    return candidate


def only_removes_speech(current: PackVersion, candidate: PackVersion) -> bool:
    return (
        current.has_speech
        and not candidate.has_speech
        and current.document_sha256 == candidate.document_sha256
        and packs.get_file_path(current).exists()
    )


def delete_expired_versions() -> list[Path]:
    """Delete long-superseded versions. The caller removes the returned files after its commit."""
    expired_versions = db.session.scalars(
        delete(PackVersion)
        .where(PackVersion.superseded_at <= get_now() - SUPERSEDED_VERSION_LIFETIME)
        .returning(PackVersion)
    )
    return [packs.get_file_path(pack_version) for pack_version in expired_versions]
