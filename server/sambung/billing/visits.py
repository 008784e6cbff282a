from sqlalchemy.orm import Session

from sambung.billing.schemas.visits import VisitCreate
from sambung.capture_time import RequestTime
from sambung.errors import ValidationFailedError
from sambung.models.billing import CollectionVisit, VisitOutcome
from sambung.settings.queries import get_company_date


def record_visit(
    session: Session, *, values: VisitCreate, actor_id: str, timing: RequestTime
) -> CollectionVisit:
    visit = CollectionVisit(
        subscriber_id=values.subscriber_id,
        outcome=values.outcome,
        note=values.note,
        visited_by=actor_id,
        visited_at=timing.correct(values.captured_at),
        recorded_at=timing.received_at,
    )
    if values.outcome is VisitOutcome.PROMISED:
        if values.promised_date is None:
            raise ValidationFailedError({"promisedDate": "required"})
        if values.promised_date < get_company_date(session, visit.visited_at):
            raise ValidationFailedError({"promisedDate": "too_small"})
        visit.promised_date = values.promised_date
    session.add(visit)
    session.flush()
    return visit
