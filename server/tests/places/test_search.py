import pytest


def search_places(client, text):
    places = client.get("/places", query_string={"q": text}).json["places"]
    return [f"{place['name']} {place['state']} {place['postcode']}" for place in places]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("kinglake", "Kinglake VIC 3763"),
        ("Kinglake VIC 3763", "Kinglake VIC 3763"),
        ("  KINGLAKE, Victoria ", "Kinglake VIC 3763"),
        ("king lake", "Kinglake VIC 3763"),
        ("kinglake v", "Kinglake VIC 3763"),
        ("kinglake 37", "Kinglake VIC 3763"),
        ("kinglake nsw 2000", "Kinglake VIC 3763"),
        ("oconnor act", "O'Connor ACT 2602"),
        ("O’Connor WA", "O'Connor WA 6163"),
        ("mt macedon", "Mount Macedon VIC 3441"),
        ("Mt. Macedon", "Mount Macedon VIC 3441"),
        ("saint kilda vic", "St Kilda VIC 3182"),
        ("mount victoria", "Mount Victoria NSW 2786"),
        ("richmond 7025", "Richmond TAS 7025"),
        ("perth western australia", "Perth WA 6000"),
        ("mclaren vale", "McLaren Vale SA 5171"),
        ("kgari", "K'gari QLD 4581"),
        ("VIC 3763", "Kinglake VIC 3763"),
        ("Kinglake 3763 VIC", "Kinglake VIC 3763"),
        ("7025 Richmond", "Richmond TAS 7025"),
        ("Kinglake VIC 3763, Australia", "Kinglake VIC 3763"),
        ("Stirling, South Australia", "Stirling SA 5152"),
        ("Stirling, Western Australia, Australia", "Stirling WA 6021"),
        ("Australia Plains", "Australia Plains SA 5374"),
        ("Richmond, N.S.W.", "Richmond NSW 2753"),
        ("Perth W.A.", "Perth WA 6000"),
        ("Pt Lincoln", "Port Lincoln SA 5606"),
        ("Pt Lonsdale", "Point Lonsdale VIC 3225"),
        ("Nth Melbourne", "North Melbourne VIC 3051"),
        ("no 4 branch", "No 4 Branch QLD 4856"),
        ("6000", "Perth WA 6000"),
    ],
)
def test_search_puts_the_expected_town_first(client, text, expected):
    assert search_places(client, text)[0] == expected


def test_search_lists_the_towns_of_a_postcode_with_a_leading_zero(client):
    assert "Humpty Doo NT 0836" in search_places(client, "0836")


def test_search_matches_a_later_word_of_the_name(client):
    assert "Mount Macedon VIC 3441" in search_places(client, "macedon")


def test_search_lists_a_place_with_two_source_spellings_once(client):
    assert search_places(client, "o'connor") == ["O'Connor ACT 2602", "O'Connor WA 6163"]


def test_search_omits_post_office_box_postcodes(client):
    assert "Sydney NSW 2001" not in search_places(client, "sydney 2001")


def test_search_returns_at_most_eight_places(client):
    assert len(search_places(client, "mount")) == 8


@pytest.mark.parametrize("text", ["", " ", "k", "%", "zzzzzz", "\0", "🔥"])
def test_search_returns_no_places_without_a_match(client, text):
    assert search_places(client, text) == []


def test_search_returns_the_coordinates(client):
    place = client.get("/places?q=kinglake").json["places"][0]
    assert (place["lat"], place["lng"]) == (-37.5184, 145.3591)


def test_search_refuses_an_oversized_query(client):
    assert client.get("/places", query_string={"q": "a" * 201}).status_code == 422
