from sambung.errors import ApiError


class PlanNameTakenError(ApiError):
    status_code = 409
    code = "plan_name_taken"
    field_name = "name"


class PlanInUseError(ApiError):
    status_code = 409
    code = "plan_in_use"
