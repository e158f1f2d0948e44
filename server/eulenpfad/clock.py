"""The current time, and calendar days in the schools' time zone."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

SCHOOL_TIME_ZONE = ZoneInfo("Europe/Berlin")


def get_now() -> datetime:
    return datetime.now(UTC)


def get_school_date() -> date:
    return datetime.now(SCHOOL_TIME_ZONE).date()


def get_end_of_day(day: date) -> datetime:
    return datetime.combine(day, time.max, SCHOOL_TIME_ZONE)
