"""Prefix search over places.csv, which scripts/build_places.py generates."""

import csv
from bisect import bisect_left
from collections.abc import Iterable, Iterator
from functools import cache
from heapq import nsmallest
from pathlib import Path
from sys import intern
from typing import NamedTuple

from saltbush.places.query import Interpretation, interpret_query, split_words

PLACES_PATH = Path(__file__).with_name("places.csv")
MAX_RESULTS = 8
MIN_PREFIX_LENGTH = 2
SYNONYMS = {"mount": "mt", "mt": "mount", "saint": "st", "st": "saint", "port": "pt", "point": "pt"}
LAST_CHARACTER = "\U0010ffff"


class PlaceRow(NamedTuple):
    """A line of the CSV file."""

    name: str
    state: str
    postcode: str
    lat: str
    lng: str


class IndexEntry(NamedTuple):
    key: str
    starts_mid_name: bool
    place: PlaceRow


class PlaceIndex:
    """Sorted keys: each postcode, and each name from each of its words on, without spaces."""

    def __init__(self, places: Iterable[PlaceRow]) -> None:
        self._entries = sorted(entry for place in places for entry in _create_entries(place))

    def search(self, text: str) -> list[PlaceRow]:
        queries = interpret_query(text)
        matches = [place for query in queries for place in self._find_best(query)]
        # A postcode outranks a more literal reading: "VIC 3763" is not Victor Harbor.
        matches.sort(key=lambda place: not place.postcode.startswith(queries[0].postcode_prefix))
        return list(dict.fromkeys(matches))[:MAX_RESULTS]

    def _find_best(self, query: Interpretation) -> list[PlaceRow]:
        prefix = query.name_key or query.postcode_prefix
        if len(prefix) < MIN_PREFIX_LENGTH:
            return []
        start = bisect_left(self._entries, (prefix,))
        end = bisect_left(self._entries, (prefix + LAST_CHARACTER,))
        # A place can match twice, once under each spelling in SYNONYMS.
        best = nsmallest(
            MAX_RESULTS * 2, self._entries[start:end], key=lambda entry: _rank_entry(entry, query)
        )
        return [entry.place for entry in best]


def read_places() -> list[PlaceRow]:
    with PLACES_PATH.open(encoding="utf-8", newline="") as file:
        _header, *rows = csv.reader(file)
    # Interning stores each state, postcode and repeated coordinate once.
    return [PlaceRow(*map(intern, row)) for row in rows]


@cache
def load_place_index() -> PlaceIndex:
    return PlaceIndex(read_places())


def _create_entries(place: PlaceRow) -> Iterator[IndexEntry]:
    yield IndexEntry(place.postcode, False, place)
    words = tuple(split_words(place.name))
    for spelling in {words, tuple(SYNONYMS.get(word, word) for word in words)}:
        for start in range(len(spelling)):
            yield IndexEntry("".join(spelling[start:]), start > 0, place)


def _rank_entry(entry: IndexEntry, query: Interpretation) -> tuple[bool, bool, bool, int]:
    """Lower is better. The shortest key is the exact match, if there is one."""
    return (
        not entry.place.postcode.startswith(query.postcode_prefix),
        entry.place.state not in query.states,
        entry.starts_mid_name,
        len(entry.key),
    )
