from typing import Annotated

from pydantic import Field

from saltbush.reference import LIMITS, AustralianState
from saltbush.schemas import ApiModel, QueryModel


class Place(ApiModel):
    name: str
    state: AustralianState
    postcode: str
    lat: float
    lng: float


class PlaceList(ApiModel):
    places: list[Place]


class PlaceQuery(QueryModel):
    q: Annotated[str, Field(max_length=LIMITS.length.address)] = ""
