"""A month of attendance as three sheets: the totals, the records and the corrections."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.orm import Session

from sambung.attendance import rules
from sambung.attendance.export_texts import get_texts
from sambung.attendance.overviews import AttendanceRange, RecordRow, load_month
from sambung.attendance.queries import select_correction_rows
from sambung.attendance.schemas import AttendanceExportQuery
from sambung.lookups import get_entity
from sambung.models.attendance import AttendanceCorrection
from sambung.models.user import User
from sambung.spreadsheets import CellValue, Sheet

# Keys of `export_texts.TEXTS`.
SUMMARY_COLUMNS = (
    *("name", "role", "on_time", "late", "absent", "leave"),
    *("late_minutes", "worked_minutes", "needs_review"),
)
RECORD_COLUMNS = (
    *("name", "date", "status", "check_in", "check_out", "late_minutes", "worked_minutes"),
    *("check_in_source", "check_in_received", "check_out_source", "check_out_received"),
    *("lat", "lng", "remarks"),
)
CORRECTION_COLUMNS = (
    *("name", "date", "previous_check_in", "previous_check_out", "check_in", "check_out"),
    *("reason", "corrected_by", "corrected_at"),
)
REMARK_FLAGS = (
    "lateness_excused",
    "clock_turned_back",
    "position_mocked",
    "position_missing",
    "needs_review",
)

Cells = Sequence[CellValue]


@dataclass(frozen=True)
class RowBuilder:
    attendance: AttendanceRange
    texts: dict[str, str]

    def format_time(self, instant: datetime | None) -> str | None:
        if instant is None:
            return None
        return f"{instant.astimezone(self.attendance.calendar.time_zone):%Y-%m-%d %H:%M}"

    def build_summary_row(self, user: User) -> Cells:
        counts = self.attendance.count_attendance(user)
        return [
            user.display_name,
            self.texts[user.role],
            counts.on_time_count,
            counts.late_count,
            counts.absent_count,
            counts.leave_count,
            counts.late_minutes,
            counts.worked_minutes,
            counts.needs_review_count,
        ]

    def build_record_row(self, user: User, record: RecordRow) -> Cells:
        return [
            user.display_name,
            record.date,
            self.texts[record.status],
            self.format_time(record.check_in_at),
            self.format_time(record.check_out_at),
            record.late_minutes,
            rules.get_worked_minutes(record.check_in_at, record.check_out_at),
            self.texts.get(record.check_in_source),
            self.format_time(record.check_in_received_at),
            self.texts.get(record.check_out_source),
            self.format_time(record.check_out_received_at),
            record.check_in_lat,
            record.check_in_lng,
            "; ".join(self.texts[flag] for flag in REMARK_FLAGS if getattr(record, flag)),
        ]

    def build_day_rows(self) -> Iterator[Cells]:
        for user in self.attendance.users:
            records_by_date = self.attendance.records_by_user_id[user.id]
            for day in self.attendance.dates:
                if day in records_by_date:
                    yield self.build_record_row(user, records_by_date[day])
                elif self.attendance.is_leave_day(user, day):
                    yield [user.display_name, day, self.texts["leave"]]

    def build_correction_rows(self, session: Session) -> Iterator[Cells]:
        names_by_user_id = {user.id: user.display_name for user in self.attendance.users}
        dates = self.attendance.dates
        for correction in session.execute(
            select_correction_rows()
            .where(AttendanceCorrection.date.between(dates[0], dates[-1]))
            .order_by(AttendanceCorrection.date, AttendanceCorrection.id)
        ):
            if correction.user_id in names_by_user_id:
                yield [
                    names_by_user_id[correction.user_id],
                    correction.date,
                    self.format_time(correction.previous_check_in_at),
                    self.format_time(correction.previous_check_out_at),
                    self.format_time(correction.check_in_at),
                    self.format_time(correction.check_out_at),
                    correction.reason,
                    correction.created_by_name,
                    self.format_time(correction.created_at),
                ]


def build_sheets(session: Session, query: AttendanceExportQuery) -> list[Sheet]:
    user = get_entity(session, User, query.user_id) if query.user_id else None
    attendance = load_month(session, month=query.month, user=user)
    texts = get_texts(query.language)
    builder = RowBuilder(attendance, texts)
    return [
        Sheet(texts[name], [texts[column] for column in columns], list(rows))
        for name, columns, rows in (
            ("summary", SUMMARY_COLUMNS, map(builder.build_summary_row, attendance.users)),
            ("records", RECORD_COLUMNS, builder.build_day_rows()),
            ("corrections", CORRECTION_COLUMNS, builder.build_correction_rows(session)),
        )
    ]
