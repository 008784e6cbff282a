from sambung.errors import ApiError


class UsernameTakenError(ApiError):
    status_code = 409
    code = "username_taken"
    field_name = "username"


class LastAdministratorError(ApiError):
    status_code = 409
    code = "last_administrator"
