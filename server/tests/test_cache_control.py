def test_api_response_is_not_cacheable(admin):
    assert admin.get("/plans").headers["Cache-Control"] == "no-store"
