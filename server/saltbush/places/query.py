"""Reads a place query as people type it."""

import re
from typing import NamedTuple

from saltbush.reference import STATES, AustralianState

STATE_SPELLINGS = [
    (state, spelling.lower())
    for state, details in STATES.items()
    for spelling in (state.value, details.name)
]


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
    words = split_words(text)
    postcode_prefix = words.pop() if words and words[-1].isdigit() else ""
    interpretations = [Interpretation("".join(words), frozenset(), postcode_prefix)]
    for name_length in range(len(words)):
        ending = " ".join(words[name_length:])
        states = {state for state, spelling in STATE_SPELLINGS if spelling.startswith(ending)}
        if states:
            name_key = "".join(words[:name_length])
            interpretations.append(Interpretation(name_key, frozenset(states), postcode_prefix))
    return interpretations
