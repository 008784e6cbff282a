from sambung.errors import ApiError


class SubscriberNumberTakenError(ApiError):
    status_code = 409
    code = "subscriber_number_taken"
    field_name = "number"


class PppUsernameTakenError(ApiError):
    status_code = 409
    code = "ppp_username_taken"
    field_name = "pppUsername"


class SubscriberSecretBlockedError(ApiError):
    status_code = 409
    code = "subscriber_secret_blocked"
    field_name = "pppUsername"


class SubscriberHasUnpaidInvoiceError(ApiError):
    status_code = 409
    code = "subscriber_has_unpaid_invoice"


class SubscriberStillIsolatedError(ApiError):
    status_code = 409
    code = "subscriber_still_isolated"


class PlanRetiredError(ApiError):
    status_code = 409
    code = "plan_retired"
    field_name = "planId"
