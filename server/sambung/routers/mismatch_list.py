"""Filters and pages the differences of a router's comparison."""

from bisect import bisect_right
from collections.abc import Iterator
from itertools import islice

from sambung.context import AppContext
from sambung.names import normalize_name
from sambung.pagination import decode_cursor, encode_cursor
from sambung.routers.comparisons import Comparison, Difference
from sambung.routers.mismatch_schemas import (
    MismatchSecret,
    RouterMismatch,
    RouterMismatchCounts,
    RouterMismatchPage,
    RouterMismatchQuery,
)
from sambung.routers.mismatches import SORT_COLUMNS, get_comparison


def build_search_text(difference: Difference) -> str:
    subscriber_name = difference.subscriber.name if difference.subscriber else ""
    comment = difference.secret.comment if difference.secret else ""
    return normalize_name(f"{difference.sort_key.ppp_username} {subscriber_name} {comment}")


def filter_differences(comparison: Comparison, query: RouterMismatchQuery) -> Iterator[Difference]:
    differences = comparison.differences
    if query.kind is not None:
        differences = comparison.differences_by_kind[query.kind]
    start_index = 0
    if query.cursor:
        cursor_key = tuple(item.value for item in decode_cursor(query.cursor, SORT_COLUMNS))
        start_index = bisect_right(differences, cursor_key, key=lambda item: item.sort_key)
    search_text = normalize_name(query.search)
    for difference in islice(differences, start_index, None):
        if not search_text or search_text in build_search_text(difference):
            yield difference


def describe_difference(difference: Difference) -> RouterMismatch:
    secret = difference.secret
    return RouterMismatch(
        kind=difference.kind,
        ppp_username=difference.sort_key.ppp_username or None,
        subscriber=difference.subscriber,
        secret=secret
        and MismatchSecret(
            profile=secret.profile,
            comment=secret.comment,
            is_disabled=secret.is_disabled,
            is_blocked=difference.is_blocked,
        ),
    )


def list_mismatches(
    context: AppContext, router_id: str, query: RouterMismatchQuery
) -> RouterMismatchPage:
    comparison = get_comparison(context, router_id)
    matches = list(islice(filter_differences(comparison, query), query.limit + 1))
    page = matches[: query.limit]
    has_next_page = len(matches) > query.limit
    counts = {kind.value: len(items) for kind, items in comparison.differences_by_kind.items()}
    return RouterMismatchPage(
        items=[describe_difference(difference) for difference in page],
        next_cursor=encode_cursor(page[-1].sort_key, SORT_COLUMNS) if has_next_page else None,
        counts=RouterMismatchCounts(**counts),
        secret_count=comparison.secret_count,
        compared_at=comparison.compared_at,
    )
