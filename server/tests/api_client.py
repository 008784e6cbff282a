class ApiClient:
    """Sends requests to the test server with one user's bearer token."""

    def __init__(self, client, user, token):
        self.client = client
        self.user = user
        self.id = user.id
        self.token = token

    def request(self, method, path, *, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self.client.request(method, path, headers=headers, **options)

    def get(self, path, **options):
        return self.request("GET", path, **options)

    def post(self, path, json=None, **options):
        return self.request("POST", path, json=json, **options)

    def put(self, path, json=None, **options):
        return self.request("PUT", path, json=json, **options)

    def patch(self, path, json=None, **options):
        return self.request("PATCH", path, json=json, **options)

    def delete(self, path, **options):
        return self.request("DELETE", path, **options)


def get_error(response):
    """Return the status code and the error code of `response`."""
    return response.status_code, response.json().get("code")
