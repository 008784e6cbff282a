"""A ticket's row and timeline, built step by step in memory."""

from datetime import datetime, timedelta
from typing import Any

from dev.server.demo.dataset import Row
from dev.server.demo.ticket_texts import TicketText
from sambung.models.base import generate_id
from sambung.models.ticket import TicketEventKind, TicketPriority, TicketStatus


class TicketDraft:
    """Each step happens `minutes` after the previous one."""

    def __init__(
        self,
        text: TicketText,
        *,
        subject_id: str,
        priority: TicketPriority,
        administrator_id: str,
        created_at: datetime,
    ) -> None:
        self.text = text
        self.time = created_at
        self.events: list[Row] = []
        self.row: Row = {
            "id": generate_id(),
            "subscriber_id": None if text.names_router else subject_id,
            "router_id": subject_id if text.names_router else None,
            "type": text.type,
            "priority": priority,
            "description": f"{text.title}\n{text.details}",
            "assignee_id": None,
            "created_by": administrator_id,
            "created_at": created_at,
            "scheduled_at": None,
            "assigned_at": None,
            "seen_at": None,
            "time_to_arrive_sec": None,
            "resolved_at": None,
            "time_to_resolve_sec": None,
            "resolution_note": "",
        }
        self._add_event(0, "created_by", TicketEventKind.CREATED, status=TicketStatus.OPEN)

    def assign(self, minutes: int, assignee_id: str) -> None:
        self._add_event(
            minutes,
            "created_by",
            TicketEventKind.ASSIGNED,
            status=TicketStatus.ASSIGNED,
            assignee_id=assignee_id,
        )
        self.row |= {"assignee_id": assignee_id, "assigned_at": self.time}

    def depart(self, minutes: int) -> None:
        self._add_event(minutes, "assignee_id", status=TicketStatus.ON_THE_WAY)
        self.row["seen_at"] = self.row["seen_at"] or self.time

    def arrive(self, minutes: int) -> None:
        self._add_event(minutes, "assignee_id", status=TicketStatus.IN_PROGRESS)
        self.row["time_to_arrive_sec"] = self._measure_duration_sec()

    def add_note(self, minutes: int, text: str) -> None:
        self._add_event(minutes, "assignee_id", TicketEventKind.NOTE_ADDED, text=text)

    def add_photo(self, minutes: int, url: str) -> None:
        self._add_event(minutes, "assignee_id", TicketEventKind.PHOTO_ADDED, photo_url=url)

    def hand_back(self, minutes: int, reason: str) -> None:
        kind = TicketEventKind.HANDED_BACK
        self._add_event(minutes, "assignee_id", kind, status=TicketStatus.ASSIGNED, text=reason)

    def resolve(self, minutes: int) -> None:
        note = self.text.resolution_note
        self._add_event(minutes, "assignee_id", status=TicketStatus.RESOLVED, text=note)
        self.row |= {
            "resolved_at": self.time,
            "resolution_note": note,
            "time_to_resolve_sec": self._measure_duration_sec(),
        }

    def reopen(self, minutes: int, reason: str) -> None:
        """The caller must resolve the draft again, which replaces the first resolution."""
        kind = TicketEventKind.REOPENED
        self._add_event(minutes, "created_by", kind, status=TicketStatus.ASSIGNED, text=reason)
        self.row |= {"assigned_at": self.time, "seen_at": None}

    def close(self, minutes: int) -> None:
        self._add_event(minutes, "created_by", status=TicketStatus.CLOSED)

    def cancel(self, minutes: int, reason: str) -> None:
        self._add_event(minutes, "created_by", status=TicketStatus.CANCELLED, text=reason)

    def _measure_duration_sec(self) -> int:
        return round((self.time - self.row["assigned_at"]).total_seconds())

    def _add_event(
        self,
        minutes: int,
        actor_column: str,
        kind: TicketEventKind = TicketEventKind.STATUS_CHANGED,
        **columns: Any,
    ) -> None:
        self.time += timedelta(minutes=minutes)
        self.row["updated_at"] = self.time
        if "status" in columns:
            self.row |= {"status": columns["status"], "status_changed_at": self.time}
        self.events.append(
            {
                "id": generate_id(),
                "ticket_id": self.row["id"],
                "kind": kind,
                "actor_id": self.row[actor_column],
                "status": None,
                "assignee_id": None,
                "text": "",
                "photo_url": None,
                "created_at": self.time,
                "received_at": self.time,
                **columns,
            }
        )
