import re
import unicodedata

# From 000 to the longest international number with Australia's 0011 exit code.
DIALABLE_PATTERN = re.compile(r"\+?[0-9]{3,19}")
# Spaces, punctuation, dashes, and the direction marks that contact apps add to a copied number.
SEPARATOR_PATTERN = re.compile(r"[\s().\-\u2010-\u2015\u200b-\u200f\u202a-\u202e\u2066-\u2069]")
# The trunk prefix in "+61 (0)491 570 156", which is not dialled after a country code.
TRUNK_PREFIX_PATTERN = re.compile(r"(\+[0-9]{1,3}\s*)\(0\)")


def build_phone_url(phone: str) -> str | None:
    """Return a `tel:` URL, or None unless `phone` is one dialable number."""
    without_trunk_prefix = TRUNK_PREFIX_PATTERN.sub(r"\1", unicodedata.normalize("NFKC", phone))
    digits = SEPARATOR_PATTERN.sub("", without_trunk_prefix)
    return f"tel:{digits}" if DIALABLE_PATTERN.fullmatch(digits) else None
