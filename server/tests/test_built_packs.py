"""Tests the real packs, which `npm run content:build` must have written."""

import re

import pytest

from dev_packs import read_built_packs
from dev_settings import DevSettings
from eulenpfad.publishing.bitrates import MAX_PACK_BYTES, estimate_pack_bytes
from eulenpfad.publishing.sources import encode_document
from eulenpfad.schemas.built_packs import Pause, Utterance
from tests.support.packs import DecodedClip, publish_source, unzip_response


@pytest.fixture(scope="module")
def sources():
    sources = list(read_built_packs(DevSettings().content_directory))
    assert sources, "content/dist holds no packs: run `npm run content:build`"
    return sources


def estimate_size(source):
    other_files = [encode_document(source.document), *source.tones.values()]
    return estimate_pack_bytes(source.speech.values(), other_files, source.bitrate_kbps)


def assert_plausible_speech(clip, segments):
    """Expect an audible clip of 6 to 25 characters a second, plus at most 1 s an utterance."""
    texts = [segment.text for segment in segments if isinstance(segment, Utterance)]
    pause_ms = sum(segment.pause_ms for segment in segments if isinstance(segment, Pause))
    if texts:
        character_count = sum(map(len, texts))
        spoken_seconds = clip.seconds - pause_ms / 1000
        assert clip.rms > 0.05, texts
        assert character_count / 25 < spoken_seconds < character_count / 6 + len(texts), texts


def test_every_pack_is_estimated_within_its_size_limit(sources):
    oversized_ids = [
        source.document.id
        for source in sources
        if estimate_size(source) > MAX_PACK_BYTES[source.document.tier]
    ]

    assert oversized_ids == []


def test_published_pack_has_every_clip_audible_and_of_plausible_length(app, client, sources):
    source = min(sources, key=estimate_size)

    pack = publish_source(app, source)

    files = unzip_response(client.get(f"/packs/{pack.id}/file"))
    document = files.pop("pack.json").decode()
    assert set(files) == {f"audio/{name}" for name in re.findall(r'"(\w+\.mp3)"', document)}
    assert len(source.speech) > 100
    for name, segments in source.speech.items():
        assert_plausible_speech(DecodedClip(files[f"audio/{name}"]), segments)
