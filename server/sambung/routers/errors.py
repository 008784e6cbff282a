from sambung.errors import ApiError
from sambung.models.router import RouterFailureReason


class RouterUnreachableError(ApiError):
    status_code = 504
    code = "router_unreachable"

    def __init__(self, reason: RouterFailureReason) -> None:
        super().__init__(f"The router call failed: {reason}", details={"reason": reason.value})
        self.reason = reason


class RouterCommandRefusedError(RouterUnreachableError):
    """The router answered a command with an error, so that command changed nothing."""


class RouterNameTakenError(ApiError):
    status_code = 409
    code = "router_name_taken"
    field_name = "name"


class RouterInUseError(ApiError):
    status_code = 409
    code = "router_in_use"


class RouterPasswordRequiredError(ApiError):
    status_code = 422
    code = "router_password_required"
    field_name = "apiPassword"


class RouterProfilesEqualError(ApiError):
    status_code = 422
    code = "router_profiles_equal"
    field_name = "defaultProfile"


class RouterNotAssignedError(ApiError):
    status_code = 409
    code = "router_not_assigned"


class PppUsernameMissingError(ApiError):
    status_code = 409
    code = "ppp_username_missing"


class PppSecretNotFoundError(ApiError):
    status_code = 409
    code = "ppp_secret_not_found"


class PppSecretExistsError(ApiError):
    status_code = 409
    code = "ppp_secret_exists"


class PppProfileNotFoundError(ApiError):
    status_code = 409
    code = "ppp_profile_not_found"
    field_name = "profile"


class PppProfileReservedError(ApiError):
    status_code = 409
    code = "ppp_profile_reserved"
    field_name = "profile"


class IsolationProfileNotFoundError(ApiError):
    status_code = 409
    code = "isolation_profile_not_found"


class DefaultProfileRequiredError(ApiError):
    status_code = 409
    code = "default_profile_required"


class ConnectionChangeNotAllowedError(ApiError):
    status_code = 409
    code = "connection_change_not_allowed"


class SubscriberLinkChangedError(ApiError):
    status_code = 409
    code = "subscriber_link_changed"
