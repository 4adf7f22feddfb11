"""Reads a place query as people type it."""

import re
from typing import NamedTuple

from saltbush.reference import STATES, AustralianState

STATE_SPELLINGS = [
    (state, spelling.lower())
    for state, details in STATES.items()
    for spelling in (state.value, details.name)
]
# No place has one of these words in its name, so a query is read with the full word.
ABBREVIATIONS = {"nth": "north", "sth": "south", "ck": "creek"}
# The full stops inside "N.S.W." and "W.A.".
INITIALISM_DOT_PATTERN = re.compile(r"(?<=\b[a-z])\.(?=[a-z]\b)", re.IGNORECASE)
# The country at the end of a pasted address, unless it is part of a state's name.
COUNTRY_PATTERN = re.compile(r"(?<!south)(?<!western) australia$")
# A whole postcode anywhere, or the start of one at the end. "No 4 Branch" is a place's name.
POSTCODE_PATTERN = re.compile(r"\b\d{4}\b|\b\d+$")


class Interpretation(NamedTuple):
    """`name_key` selects places. `states` and `postcode_prefix` only rank them."""

    name_key: str
    states: frozenset[AustralianState]
    postcode_prefix: str


def split_words(text: str) -> list[str]:
    return re.findall(r"[^\W\d_]+|\d+", re.sub(r"['’‘`]", "", text.lower()))


def interpret_query(text: str) -> list[Interpretation]:
    """Return the readings of `text`, most literal first.

    "Mount Victoria" is a town, while "Kinglake Victoria" is a town and a state.
    """
    words, postcode_prefix = _split_query(text)
    interpretations = [Interpretation("".join(words), frozenset(), postcode_prefix)]
    for name_length in range(len(words)):
        ending = " ".join(words[name_length:])
        states = {state for state, spelling in STATE_SPELLINGS if spelling.startswith(ending)}
        if states:
            name_key = "".join(words[:name_length])
            interpretations.append(Interpretation(name_key, frozenset(states), postcode_prefix))
    return interpretations


def _split_query(text: str) -> tuple[list[str], str]:
    """Return the words of the town and state, and the postcode wherever it was typed."""
    words = split_words(INITIALISM_DOT_PATTERN.sub("", text))
    line = COUNTRY_PATTERN.sub("", " ".join(ABBREVIATIONS.get(word, word) for word in words))
    postcode = POSTCODE_PATTERN.search(line)
    return POSTCODE_PATTERN.sub("", line).split(), postcode[0] if postcode else ""
