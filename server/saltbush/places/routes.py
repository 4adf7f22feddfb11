from flask import Response

from saltbush.blueprints import create_public_blueprint
from saltbush.places.schemas import Place, PlaceList, PlaceQuery
from saltbush.places.search import load_place_index
from saltbush.responses import create_json_response

blueprint = create_public_blueprint("places", __name__)


@blueprint.get("/places", responses={200: PlaceList})
def search_places(query: PlaceQuery) -> Response:
    """List the best matches for a town, suburb or postcode."""
    matches = load_place_index().search(query.q)
    places = [Place.model_validate(match) for match in matches]
    return create_json_response(PlaceList(places=places))
