import re

# A phone's keyboard types a curly apostrophe in a name like Ma'ruf.
APOSTROPHE_PATTERN = re.compile("[\u2018\u2019`]")


def normalize_name(name: str) -> str:
    """Return the form of `name` used for sorting, matching and searching."""
    return APOSTROPHE_PATTERN.sub("'", " ".join(name.casefold().split()))
