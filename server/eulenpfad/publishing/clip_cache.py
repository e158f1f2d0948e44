"""Rendered clips on disk, keyed by content, so that packs and processes share them."""

import hashlib
from collections.abc import Iterator, Mapping
from concurrent.futures import ThreadPoolExecutor
from os import cpu_count
from pathlib import Path

import pydantic_core

from eulenpfad.publishing.files import write_file_atomically
from eulenpfad.publishing.speech import RENDERER_VERSION, render_clip
from eulenpfad.schemas.built_packs import Segments


def load_clip(segments: Segments, bitrate_kbps: int, cache_directory: Path) -> bytes:
    """Return the clip's MP3 data, and render it unless it is cached."""
    description = pydantic_core.to_json([RENDERER_VERSION, bitrate_kbps, segments])
    cache_key = hashlib.sha256(description).hexdigest()
    path = cache_directory / cache_key[:2] / f"{cache_key}.mp3"
    if not path.exists():
        write_file_atomically(path, render_clip(segments, bitrate_kbps))
    return path.read_bytes()


def load_clips(
    speech: Mapping[str, Segments], bitrate_kbps: int, cache_directory: Path
) -> Iterator[tuple[str, bytes]]:
    """Yield each file name with its MP3 data. Threads suffice: Pico and LAME release the GIL."""
    with ThreadPoolExecutor(cpu_count()) as executor:
        yield from executor.map(
            lambda name: (name, load_clip(speech[name], bitrate_kbps, cache_directory)), speech
        )
