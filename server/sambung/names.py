def normalize_name(name: str) -> str:
    """Return the form of `name` used for sorting, matching and searching."""
    return " ".join(name.casefold().split())
