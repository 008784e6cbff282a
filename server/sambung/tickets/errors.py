from sambung.errors import ApiError


class InvalidTransitionError(ApiError):
    status_code = 409
    code = "invalid_transition"


class TicketCancelledError(ApiError):
    status_code = 409
    code = "ticket_cancelled"


class TicketClosedError(ApiError):
    status_code = 409
    code = "ticket_closed"


class TicketReassignedError(ApiError):
    status_code = 409
    code = "ticket_reassigned"


class ResolutionNoteTooShortError(ApiError):
    status_code = 422
    code = "resolution_note_too_short"
    field_name = "resolutionNote"


class InvalidAssigneeError(ApiError):
    status_code = 422
    code = "invalid_assignee"
    field_name = "assigneeId"


class RouterTicketTypeError(ApiError):
    status_code = 422
    code = "router_ticket_not_maintenance"
    field_name = "type"


class TooManyPhotosError(ApiError):
    status_code = 422
    code = "too_many_photos"
