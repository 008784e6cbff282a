from sambung.errors import ApiError


class PeriodOutOfRangeError(ApiError):
    status_code = 422
    code = "period_out_of_range"
    field_name = "period"


class InvoiceAlreadyExistsError(ApiError):
    status_code = 409
    code = "invoice_already_exists"


class SubscriberNotBillableError(ApiError):
    status_code = 409
    code = "subscriber_not_billable"


class InvoiceHasPaymentsError(ApiError):
    status_code = 409
    code = "invoice_has_payments"


class InvoiceVoidError(ApiError):
    status_code = 409
    code = "invoice_void"


class InvoiceNotOutstandingError(ApiError):
    status_code = 409
    code = "invoice_not_outstanding"


class CollectorUnavailableError(ApiError):
    status_code = 422
    code = "collector_unavailable"
    field_name = "collectorId"


class AmountExceedsBalanceError(ApiError):
    status_code = 422
    code = "amount_exceeds_balance"
    field_name = "amount"


class AlreadyReversedError(ApiError):
    status_code = 409
    code = "already_reversed"


class PaymentNotTransferError(ApiError):
    status_code = 409
    code = "payment_not_transfer"


class PaymentAlreadyUnappliedError(ApiError):
    status_code = 409
    code = "payment_already_unapplied"


class UnappliedPaymentSettledError(ApiError):
    status_code = 409
    code = "unapplied_payment_settled"


class AmountExceedsRemainderError(ApiError):
    status_code = 422
    code = "amount_exceeds_remainder"
    field_name = "amount"


class AmountExceedsCashBalanceError(ApiError):
    status_code = 422
    code = "amount_exceeds_cash_balance"
    field_name = "amount"


class IsolationRunInProgressError(ApiError):
    status_code = 409
    code = "isolation_run_in_progress"
