def normalize_name(name: str) -> str:
    """Return the form of `name` used for sorting, matching and searching."""
    text = " ".join(name.casefold().split())
    # A phone's keyboard types a curly apostrophe in a name like Ma'ruf.
    return text.replace("\u2018", "'").replace("\u2019", "'").replace("`", "'")
