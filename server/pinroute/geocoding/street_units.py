"""Removes apartment, suite and floor designators, for which Nominatim returns no result."""

import re

UNIT_KEYWORDS = (
    "apt|apartment|suite|ste|unit|flat|floor|fl|room|rm|bldg|building"
    "|whg|wohnung|etage|stock|og|top|app|appt|appartement|étage|bât|bâtiment"
    "|piso|planta|puerta|interno|int|piano|scala|apto|andar|sala|bus"
)
UNIT_IDENTIFIER = r"(?:[a-z]?-?\d[\w-]*|[a-z])\b"
UNIT_PATTERN = re.compile(
    rf"""
    \b\d+(?:st|nd|rd|th|e|er|ème|[.º°])\s*(?:{UNIT_KEYWORDS})\b\.?    # 3rd floor, 2. OG
    | \b(?:{UNIT_KEYWORDS})(?:\.\s*|\s+)\#?\s*{UNIT_IDENTIFIER}       # Suite 210, Apt. B
    | (?<=\S)\s*\#\s*{UNIT_IDENTIFIER}                                # number sign after the street
    """,
    re.IGNORECASE | re.VERBOSE,
)


def remove_unit(street: str) -> str:
    return " ".join(UNIT_PATTERN.sub(" ", street).split()).strip(" ,-")
