from sambung.errors import ApiError


class ImportUnreadableError(ApiError):
    status_code = 422
    code = "import_unreadable"


class ImportMalformedCsvError(ApiError):
    status_code = 422
    code = "import_malformed_csv"


class ImportEmptyError(ApiError):
    status_code = 422
    code = "import_empty"
