"""Publishes the built packs to the development server."""

import multiprocessing
from collections.abc import Iterator
from pathlib import Path

from eulenpfad.commands.packs import publish_with_progress
from eulenpfad.database import db
from eulenpfad.enums import Tier
from eulenpfad.publishing.sources import PackSource, read_pack_source
from eulenpfad.services import publications


def read_built_packs(content_directory: Path) -> Iterator[PackSource]:
    """Yield the free packs, then the full packs."""
    for tier in (Tier.FREE, Tier.FULL):
        yield from map(read_pack_source, sorted(content_directory.glob(f"*-{tier}")))


def publish_built_packs(content_directory: Path, speech_ids: list[str]) -> None:
    """Publish every pack, with speech only for the pack ids and topic ids in `speech_ids`."""
    pack_sources = list(read_built_packs(content_directory))
    if not pack_sources:
        raise SystemExit(f"{content_directory} holds no packs. Run `npm run content:build`.")
    sources_by_id = {
        source.document.id: source
        for pack_source in pack_sources
        for source in (pack_source, *pack_source.topic_sources)
    }
    if unknown_ids := sorted(set(speech_ids).difference(sources_by_id)):
        raise SystemExit(f"SPEECH_PACKS has unknown ids: {', '.join(unknown_ids)}")

    for speech_id in speech_ids:
        publish_with_progress(sources_by_id[speech_id])
    for source in pack_sources:
        publications.publish_pack(source, with_speech=False)
        db.session.commit()


def exit_if_orphaned() -> None:
    parent_process = multiprocessing.parent_process()
    if parent_process is not None and not parent_process.is_alive():
        raise SystemExit


def publish_all_speech(content_directory: Path) -> None:
    for source in read_built_packs(content_directory):
        publications.publish_pack(source, on_clip_loaded=exit_if_orphaned)
        db.session.commit()
    print("Every pack has its speech.", flush=True)
