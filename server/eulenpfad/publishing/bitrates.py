"""Chooses a pack's speech bitrate from its text, before anything is rendered."""

import zlib
from collections.abc import Collection

from eulenpfad.enums import Tier
from eulenpfad.schemas.built_packs import Pause, Segments

MAX_PACK_BYTES = {Tier.FREE: 20_000_000, Tier.FULL: 60_000_000}
# The MP3 format's next lower rate, 8 kbit/s, loses the consonants.
BITRATES_KBPS = (16, 24, 32)
BYTES_PER_KILOBIT = 125
ZIP_BYTES_PER_ENTRY = 128
# Fitted to rendered packs and rounded up.
SECONDS_PER_CLIP = 0.25
SECONDS_PER_CHARACTER = 0.068


def estimate_clip_seconds(segments: Segments) -> float:
    return SECONDS_PER_CLIP + sum(
        segment.pause_ms / 1000
        if isinstance(segment, Pause)
        else len(segment.text) * SECONDS_PER_CHARACTER
        for segment in segments
    )


def estimate_pack_bytes(
    clips: Collection[Segments], other_files: Collection[bytes], bitrate_kbps: int
) -> float:
    speech_bytes = sum(map(estimate_clip_seconds, clips)) * bitrate_kbps * BYTES_PER_KILOBIT
    other_bytes = sum(len(zlib.compress(data, zlib.Z_BEST_SPEED)) for data in other_files)
    return speech_bytes + other_bytes + (len(clips) + len(other_files)) * ZIP_BYTES_PER_ENTRY


def choose_bitrate_kbps(
    tier: Tier, clips: Collection[Segments], other_files: Collection[bytes]
) -> int:
    """Return the highest bitrate that keeps the pack within its size limit, else the lowest."""
    for bitrate_kbps in reversed(BITRATES_KBPS):
        if estimate_pack_bytes(clips, other_files, bitrate_kbps) <= MAX_PACK_BYTES[tier]:
            return bitrate_kbps
    return min(BITRATES_KBPS)
