"""Rewrites the text that SVOX Pico would mispronounce."""

import re
import unicodedata

from eulenpfad.enums import Language

# Pico has no rules for letters outside Latin-1.
NON_LATIN_1_LETTER_REGEX = re.compile(r"[^\W\x00-\xff]")
TRANSLITERATIONS = {
    "ş": "sch",
    "š": "sch",
    "č": "tsch",
    "ł": "l",
    "\N{LATIN SMALL LETTER DOTLESS I}": "i",
}
# Pico takes "Max." for "maximal" and "Art." for "Artikel", and does not pause after "mit M.".
# A detached period always ends the sentence, so only real abbreviations keep theirs attached.
PERIOD_REGEX = re.compile(
    r"(?P<abbreviation>\b(?:z\. ?B|d\. ?h|[nv]\. Chr|bzw|usw|ca|St|Dr|Nr|Mrs?|Ms)\.)|\b\.(?!\w)"
)
GERMAN_LETTER_NAMES = {"ß": "Eszett", "Y": "Ypsilon", "y": "Ypsilon"}
SINGLE_LETTER_REGEX = re.compile(r"\b\w\b")
# Pico reads these as one short sound, so that "ck" and "kk" would be indistinguishable.
SPELLED_GROUP_REGEX = re.compile(r"\b(?:ck|tz|chs|([bdfgklmnprstz])\1)\b")
CONTROL_CHARACTER_REGEX = re.compile(r"[\x00-\x1f]")


def transliterate_letter(letter: str) -> str:
    base_letters = unicodedata.normalize("NFKD", letter).encode("ascii", "ignore").decode()
    return TRANSLITERATIONS.get(letter.lower(), base_letters)


def name_german_letters(text: str) -> str:
    text = SPELLED_GROUP_REGEX.sub(lambda match: " ".join(match[0]), text)
    return SINGLE_LETTER_REGEX.sub(lambda match: GERMAN_LETTER_NAMES.get(match[0], match[0]), text)


def prepare_text(text: str, language: Language) -> str:
    text = CONTROL_CHARACTER_REGEX.sub(" ", unicodedata.normalize("NFC", text))
    text = NON_LATIN_1_LETTER_REGEX.sub(lambda match: transliterate_letter(match[0]), text)
    text = PERIOD_REGEX.sub(lambda match: match["abbreviation"] or " .", text)
    return name_german_letters(text) if language is Language.DE else text
