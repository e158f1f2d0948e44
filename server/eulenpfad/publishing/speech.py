"""Renders one speech clip with SVOX Pico and LAME."""

import lameenc
import numpy as np
from numpy.typing import NDArray
from py_nanotts import NanoTTS

from eulenpfad.enums import Language
from eulenpfad.publishing.pronunciation import prepare_text
from eulenpfad.schemas.built_packs import Pause, Segments, Utterance

# Part of every clip's cache key. Raise it when the same segments would render differently.
RENDERER_VERSION = 1

VOICES = {Language.DE: "de-DE", Language.EN: "en-GB"}
SAMPLE_RATE = 16_000
# Pico's default volume clips about 1% of the samples.
ENGINE_VOLUME = 0.4
VOICE_CHANGE_PAUSE_MS = 200
# Amplitudes of 16-bit samples.
SILENCE_THRESHOLD = 30
TARGET_RMS = 4_000
MAX_PEAK = 31_000
# LAME's scale runs from 2 (best) to 7 (fastest).
ENCODER_QUALITY = 5

Samples = NDArray[np.float64]


def create_silence(duration_ms: int) -> Samples:
    return np.zeros(SAMPLE_RATE * duration_ms // 1000)


def synthesize_utterance(utterance: Utterance) -> Samples:
    """Return the utterance at the target loudness, without leading or trailing silence."""
    # The binding replaces "<" with a space, so the text cannot act as Pico markup.
    pcm = NanoTTS().speak(
        prepare_text(utterance.text, utterance.language),
        voice=VOICES[utterance.language],
        volume=ENGINE_VOLUME,
    )
    samples = np.frombuffer(pcm, "<i2").astype(np.float64)
    audible_indexes = np.flatnonzero(np.abs(samples) > SILENCE_THRESHOLD)
    if audible_indexes.size == 0:
        return create_silence(VOICE_CHANGE_PAUSE_MS)
    rms = float(np.sqrt(np.mean(samples[audible_indexes] ** 2)))
    gain = min(TARGET_RMS / rms, MAX_PEAK / float(np.abs(samples).max()))
    return samples[audible_indexes[0] : audible_indexes[-1] + 1] * gain


def synthesize_segments(segments: Segments) -> Samples:
    parts = []
    for index, segment in enumerate(segments):
        if isinstance(segment, Pause):
            parts.append(create_silence(segment.pause_ms))
            continue
        if index > 0 and isinstance(segments[index - 1], Utterance):
            parts.append(create_silence(VOICE_CHANGE_PAUSE_MS))
        parts.append(synthesize_utterance(segment))
    return np.concatenate(parts)


def encode_mp3(samples: Samples, bitrate_kbps: int) -> bytes:
    """Encode at a constant bitrate, from which a player derives the duration without a header."""
    encoder = lameenc.Encoder()
    encoder.set_channels(1)
    encoder.set_in_sample_rate(SAMPLE_RATE)
    encoder.set_out_sample_rate(SAMPLE_RATE)
    encoder.set_bit_rate(bitrate_kbps)
    encoder.set_quality(ENCODER_QUALITY)
    return bytes(encoder.encode(samples.round().astype("<i2").tobytes()) + encoder.flush())


def render_clip(segments: Segments, bitrate_kbps: int) -> bytes:
    return encode_mp3(synthesize_segments(segments), bitrate_kbps)
