from dataclasses import dataclass


@dataclass(frozen=True)
class Area:
    name: str
    router_name: str
    odp_prefix: str
    lat: float
    lng: float
    # Relative number of subscribers.
    weight: int


AREAS = [
    Area("Sukamaju", "Sukamaju core", "SKM", -6.9312, 107.7178, 34),
    Area("Griya Asri", "Griya Asri", "GRA", -6.9401, 107.7265, 23),
    Area("Cibiru", "Cibiru tower", "CBR", -6.9218, 107.7231, 12),
    Area("Babakan", "Babakan", "BBK", -6.9385, 107.7079, 8),
    Area("Cipadung", "Cipadung", "CPD", -6.9241, 107.7102, 13),
    Area("Mekarsari", "Mekarsari", "MKS", -6.9468, 107.7164, 10),
]
