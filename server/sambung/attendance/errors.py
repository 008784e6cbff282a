from sambung.errors import ApiError


class AlreadyCheckedInError(ApiError):
    status_code = 409
    code = "already_checked_in"


class NotCheckedInError(ApiError):
    status_code = 409
    code = "not_checked_in"


class AlreadyCheckedOutError(ApiError):
    status_code = 409
    code = "already_checked_out"


class AttendanceCorrectedError(ApiError):
    status_code = 409
    code = "attendance_corrected"


class CheckOutBeforeCheckInError(ApiError):
    status_code = 422
    code = "check_out_before_check_in"
    field_name = "checkOutAt"


class AttendanceOverlapError(ApiError):
    status_code = 409
    code = "attendance_overlap"


class NotFieldStaffError(ApiError):
    status_code = 422
    code = "not_field_staff"
    field_name = "userId"


class HolidayExistsError(ApiError):
    status_code = 409
    code = "holiday_exists"
    field_name = "date"


class LeaveOverlapError(ApiError):
    status_code = 409
    code = "leave_overlap"
    field_name = "startDate"
