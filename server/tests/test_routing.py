from inspect import iscoroutinefunction

from fastapi.routing import iter_route_contexts


def test_every_synchronous_endpoint_is_wrapped_by_thread_pool_route(client):
    """An `APIRouter` without that `route_class` gives the same responses, only more slowly."""
    routes = iter_route_contexts(client.app.routes)

    assert [route.name for route in routes if not iscoroutinefunction(route.endpoint)] == []
