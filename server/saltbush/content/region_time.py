"""Conversion between UTC and the wall-clock time of a region."""

from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from saltbush.reference import REGIONS, Region


class NonexistentTimeError(ValueError):
    """The wall-clock time falls in the gap at the start of daylight saving."""


def convert_to_region_time(instant: datetime, region: Region) -> datetime:
    """Return the naive wall-clock time of `instant` in `region`."""
    return instant.astimezone(ZoneInfo(REGIONS[region].time_zone)).replace(tzinfo=None)


def convert_to_utc(local_time: datetime, region: Region) -> datetime:
    """Return the instant of the naive `local_time`, or the first of two when it is ambiguous."""
    instant = local_time.replace(tzinfo=ZoneInfo(REGIONS[region].time_zone)).astimezone(UTC)
    if convert_to_region_time(instant, region) != local_time:
        raise NonexistentTimeError(f"local_time {local_time} does not exist in region {region}")
    return instant
