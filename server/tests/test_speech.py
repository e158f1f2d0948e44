import numpy as np
import pytest

from eulenpfad.enums import Language, Tier
from eulenpfad.publishing.bitrates import choose_bitrate_kbps
from eulenpfad.publishing.pronunciation import prepare_text
from eulenpfad.publishing.speech import render_clip
from eulenpfad.schemas.built_packs import Pause, Utterance
from tests.support.packs import DecodedClip

GERMAN_SENTENCES = "Immer zehn Eier liegen zusammen. Wie viele Eier sind es?"
HOUSE = Utterance(language="de", text="Haus")


def render_text(text, language="de"):
    return render_clip([Utterance(language=language, text=text)], 32)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Das ist Max. Er malt.", "Das ist Max . Er malt ."),
        ("Nach G kommt H. So geht es", "Nach G kommt H . So geht es"),
        ("St. Martin hilft z. B. gern", "St. Martin hilft z. B. gern"),
        ("Fuß mit ß", "Fuß mit Eszett"),
        ("Jacke mit ck, nicht mit kk", "Jacke mit c k, nicht mit k k"),
        ("Yak mit Y", "Yak mit Ypsilon"),
        ("Ayşe und Łukasz hören Dvořák", "Aysche und lukasz hören Dvorák"),
        ("Ba\N{COMBINING DIAERESIS}r", "Bär"),
        ("eins\0zwei", "eins zwei"),
    ],
)
def test_german_text_is_rewritten_for_the_engine(text, expected):
    assert prepare_text(text, Language.DE) == expected


def test_english_text_gets_no_german_letter_names():
    assert prepare_text("X, Y, Z", Language.EN) == "X, Y, Z"


@pytest.mark.parametrize(
    ("text", "equivalent_text"),
    [
        ("TISCH", "Tisch"),
        ("USA", "U S A"),
        ("zwei m", "zwei M"),
        ("„Haus“", "Haus"),
        ("Haus 🦉", "Haus"),
    ],
)
def test_engine_reads_both_spellings_alike(text, equivalent_text):
    assert render_text(text) == render_text(equivalent_text)


def test_markup_in_text_does_not_control_the_engine():
    assert DecodedClip(render_text('<volume level="0">Haus</volume>')).rms > 0.05


def test_english_text_has_its_own_voice():
    assert render_text("hand", "en") != render_text("hand", "de")


@pytest.mark.parametrize(
    ("text", "language"),
    [("sechs", "de"), ("F", "de"), (GERMAN_SENTENCES, "de"), ("I have a big brown dog.", "en")],
)
def test_clips_have_an_even_loudness_without_clipping(text, language):
    clip = DecodedClip(render_text(text, language))

    assert clip.rms == pytest.approx(0.1, abs=0.025)
    assert clip.peak < 1


def test_silence_is_trimmed_from_both_ends():
    clip = DecodedClip(render_text(GERMAN_SENTENCES))

    audible_times = np.flatnonzero(np.abs(clip.samples) > 0.002) / clip.sample_rate

    assert audible_times[0] < 0.15
    assert clip.seconds - audible_times[-1] < 0.15


def test_pause_lasts_as_long_as_specified():
    short_clip = DecodedClip(render_clip([HOUSE, Pause(pause_ms=200), HOUSE], 32))
    long_clip = DecodedClip(render_clip([HOUSE, Pause(pause_ms=1200), HOUSE], 32))

    assert long_clip.seconds - short_clip.seconds == pytest.approx(1, abs=0.04)


@pytest.mark.parametrize("segment", [Pause(pause_ms=300), Utterance(language="de", text="🦉")])
def test_segment_with_nothing_to_say_is_a_silent_clip(segment):
    assert DecodedClip(render_clip([segment], 32)).peak == 0


@pytest.mark.parametrize(
    ("tier", "clip_count", "expected_kbps"),
    [
        (Tier.FREE, 1000, 32),
        (Tier.FREE, 1500, 24),
        (Tier.FREE, 2000, 16),
        (Tier.FREE, 9000, 16),
        (Tier.FULL, 2000, 32),
    ],
)
def test_bitrate_is_the_highest_within_the_size_limit(tier, clip_count, expected_kbps):
    clips = [[Utterance(language="de", text=GERMAN_SENTENCES)]] * clip_count

    assert choose_bitrate_kbps(tier, clips, []) == expected_kbps
