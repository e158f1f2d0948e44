"""Closed value sets, shared by the database and the API."""

from enum import IntEnum, StrEnum, auto


class Role(StrEnum):
    PARENT = auto()
    TEACHER = auto()


class Language(StrEnum):
    DE = auto()
    EN = auto()


class Tier(StrEnum):
    FREE = auto()
    FULL = auto()


class MembershipState(StrEnum):
    ACTIVE = auto()
    REMOVED = auto()


class AssignmentState(StrEnum):
    OPEN = auto()
    CLOSED = auto()


class Grade(IntEnum):
    FIRST = 1
    SECOND = 2
    THIRD = 3
    FOURTH = 4


class Difficulty(IntEnum):
    EASY = 1
    MEDIUM = 2
    HARD = 3


class Subject(StrEnum):
    MATHEMATICS = "mathematics"
    GERMAN = "german"
    GENERAL_STUDIES = "generalStudies"
    ENGLISH = "english"
    MUSIC = "music"
    ART = "art"
    PHYSICAL_EDUCATION = "physicalEducation"
    RELIGION_ETHICS = "religionEthics"


class AvatarId(StrEnum):
    FOX = auto()
    PANDA = auto()
    HEDGEHOG = auto()
    WHALE = auto()
    RABBIT = auto()
    CAT = auto()
    DOG = auto()
    LION = auto()
    FROG = auto()
    PENGUIN = auto()
    TURTLE = auto()
    KOALA = auto()
    OTTER = auto()
    BEAR = auto()
    TIGER = auto()
    DOLPHIN = auto()


class OutfitId(StrEnum):
    SCARF = auto()
    EXPLORER = auto()
    PAINTER = auto()
    HEADPHONES = auto()
    GLASSES = auto()
    FLOWERS = auto()
    CHEF = auto()
    SAILOR = auto()
    ATHLETE = auto()
    PIRATE = auto()
    WIZARD = auto()
    ASTRONAUT = auto()
    GRADUATE = auto()
    CROWN = auto()


class Adjective(StrEnum):
    SWIFT = auto()
    BRAVE = auto()
    CLEVER = auto()
    MERRY = auto()
    KIND = auto()
    CURIOUS = auto()
    CALM = auto()
    BRIGHT = auto()
    GENTLE = auto()
    LIVELY = auto()
    FUNNY = auto()
    STRONG = auto()
    ALERT = auto()
    SUNNY = auto()


PSEUDONYMS = tuple(f"{adjective}-{animal}" for adjective in Adjective for animal in AvatarId)
