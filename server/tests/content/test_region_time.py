from datetime import datetime

import pytest

from saltbush.content.region_time import NonexistentTimeError, convert_to_utc


@pytest.mark.parametrize(
    ("region", "local_time", "expected"),
    [
        ("NSW", "2027-07-01T09:00", "2027-06-30T23:00Z"),
        ("NSW", "2027-12-01T09:00", "2027-11-30T22:00Z"),
        ("SA", "2027-07-01T09:00", "2027-06-30T23:30Z"),
        ("SA", "2027-12-01T09:00", "2027-11-30T22:30Z"),
        ("WA-South", "2027-12-01T09:00", "2027-12-01T01:00Z"),
        ("QLD", "2027-10-03T02:30", "2027-10-02T16:30Z"),
        ("VIC", "2028-02-29T09:00", "2028-02-28T22:00Z"),
    ],
)
def test_convert_to_utc_uses_the_regions_offset_on_that_day(region, local_time, expected):
    instant = convert_to_utc(datetime.fromisoformat(local_time), region)
    assert instant == datetime.fromisoformat(expected)


def test_convert_to_utc_raises_in_the_daylight_saving_gap():
    with pytest.raises(NonexistentTimeError):
        convert_to_utc(datetime.fromisoformat("2027-10-03T02:30"), "NSW")


def test_convert_to_utc_takes_the_first_of_two_ambiguous_times():
    instant = convert_to_utc(datetime.fromisoformat("2027-04-04T02:30"), "NSW")
    assert instant == datetime.fromisoformat("2027-04-03T15:30Z")
