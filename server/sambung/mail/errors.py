from sambung.errors import ApiError


class MailNotConfiguredError(ApiError):
    status_code = 409
    code = "mail_not_configured"


class AlertEmailMissingError(ApiError):
    status_code = 409
    code = "alert_email_missing"
    field_name = "alertEmail"


class MailDeliveryFailedError(ApiError):
    status_code = 502
    code = "mail_delivery_failed"
