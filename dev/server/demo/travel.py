"""Simulated movement between visits in the demo's service areas."""

from collections.abc import Iterator
from math import ceil, dist
from random import Random

from dev.server.demo.areas import AREAS

# Latitude and longitude.
Point = tuple[float, float]

AREA_RADIUS_DEG = 0.003
GPS_NOISE_DEG = 0.00004
# About 220 m.
STEP_DEG = 0.002


def choose_point_near(random: Random, center: Point, radius_deg: float) -> Point:
    return (
        round(center[0] + random.uniform(-radius_deg, radius_deg), 6),
        round(center[1] + random.uniform(-radius_deg, radius_deg), 6),
    )


def choose_destination(random: Random) -> Point:
    area = random.choice(AREAS)
    return choose_point_near(random, (area.lat, area.lng), AREA_RADIUS_DEG)


def generate_route(random: Random, start: Point, *, max_visit_steps: int) -> Iterator[Point]:
    """Yield positions without end: `start`, a ride to a destination, a visit there, and so on."""
    yield start
    while True:
        end = choose_destination(random)
        step_count = ceil(dist(start, end) / STEP_DEG)
        for step in range(1, step_count):
            fraction = step / step_count
            point = (
                start[0] + (end[0] - start[0]) * fraction,
                start[1] + (end[1] - start[1]) * fraction,
            )
            yield choose_point_near(random, point, STEP_DEG / 5)
        for _ in range(random.randint(max_visit_steps // 2, max_visit_steps)):
            yield choose_point_near(random, end, GPS_NOISE_DEG)
        start = end
