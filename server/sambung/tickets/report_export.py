"""The ticket report as XLSX sheets, with the month's tickets on the last one."""

from collections.abc import Iterator, Sequence
from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from sambung.models.ticket import Ticket
from sambung.periods import get_period_bounds
from sambung.settings.queries import get_time_zone
from sambung.spreadsheets import CellValue, Sheet
from sambung.tickets.conditions import match_by_id, match_interval
from sambung.tickets.detail import list_ticket_fields
from sambung.tickets.report_labels import LABELS_BY_LANGUAGE
from sambung.tickets.report_schemas import TicketReport

Labels = dict[str, str]


def convert_to_minutes(duration_sec: int | None) -> int | None:
    return None if duration_sec is None else duration_sec // 60


def format_local_time(time: datetime | None, time_zone: ZoneInfo) -> str | None:
    return time.astimezone(time_zone).strftime("%Y-%m-%d %H:%M") if time else None


def list_ticket_rows(session: Session, month: str, labels: Labels) -> Iterator[list[CellValue]]:
    """List the tickets that were opened or resolved in `month`."""
    time_zone = get_time_zone(session)
    bounds = get_period_bounds(month, time_zone)
    condition = match_by_id(
        match_interval(Ticket.created_at, bounds) | match_interval(Ticket.resolved_at, bounds)
    )
    for ticket in list_ticket_fields(session, condition):
        yield [
            ticket["number"],
            ticket["title"],
            ticket["subscriber_name"] or ticket["router_name"],
            labels[ticket["type"]],
            labels[ticket["priority"]],
            labels[ticket["status"]],
            ticket["assignee_name"],
            format_local_time(ticket["created_at"], time_zone),
            format_local_time(ticket["resolved_at"], time_zone),
            convert_to_minutes(ticket["time_to_resolve_sec"]),
            ticket["resolution_note"],
        ]


def build_sheets(session: Session, report: TicketReport, language: str) -> list[Sheet]:
    labels = LABELS_BY_LANGUAGE[language]

    def build_sheet(name: str, headers: list[str], rows: Sequence[Sequence[CellValue]]) -> Sheet:
        return Sheet(labels[name], [labels[header] for header in headers], rows)

    return [
        build_sheet(
            "by_day",
            ["date", "opened", "resolved", "reopened"],
            [
                [day.date, day.opened.count, day.resolved.count, day.reopened.count]
                for day in report.days
            ],
        ),
        build_sheet(
            "by_type",
            ["type", "opened", "resolved", "median_to_resolve"],
            [
                [
                    labels[row.type],
                    row.opened.count,
                    row.resolved.count,
                    convert_to_minutes(row.median_time_to_resolve_sec),
                ]
                for row in report.types
            ],
        ),
        build_sheet(
            "by_technician",
            ["technician", "resolved", "unfinished", "median_to_arrive", "median_to_resolve"],
            [
                [
                    row.display_name,
                    row.resolved.count,
                    row.unfinished.count,
                    convert_to_minutes(row.median_time_to_arrive_sec),
                    convert_to_minutes(row.median_time_to_resolve_sec),
                ]
                for row in report.technicians
            ],
        ),
        build_sheet(
            "unfinished",
            ["age", "unfinished", "maintenance"],
            [[labels[row.age], row.unfinished.count, row.maintenance.count] for row in report.ages],
        ),
        build_sheet(
            "repeat_complaints",
            ["number", "subscriber", "complaint_count"],
            [[row.number, row.name, row.complaints.count] for row in report.repeat_complaints],
        ),
        build_sheet(
            "tickets",
            [
                *("number", "title", "subject", "type", "priority", "status", "technician"),
                *("opened", "resolved", "minutes_to_resolve", "resolution_note"),
            ],
            list(list_ticket_rows(session, report.month, labels)),
        ),
    ]
