from tests.factory import PASSWORD


def log_in(client, username, password=PASSWORD):
    return client.post("/auth/login", json={"username": username, "password": password})


def fail_logins(client, username, count):
    for _ in range(count):
        assert log_in(client, username, "wrong-password").status_code == 401
