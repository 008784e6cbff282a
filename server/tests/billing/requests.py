"""Requests that the billing tests share."""

REASON = {"reason": "Entered by mistake"}


def get_key_headers(key):
    return {"Idempotency-Key": key} if key else {}


def post_payment(client, invoice, amount=200_000, *, key=None, headers=None, **fields):
    body = {"invoiceId": invoice.id, "amount": amount, "method": "cash", **fields}
    return client.post("/payments", body, headers=get_key_headers(key) | (headers or {}))


def post_reversal(admin, receipt):
    return admin.post(f"/payments/{receipt['id']}/reverse", REASON)


def post_unapplied_payment(client, amount=200_000, *, key=None, **fields):
    body = {"amount": amount, "method": "cash", **fields}
    return client.post("/unapplied-payments", body, headers=get_key_headers(key))


def post_remittance(admin, collector, amount, **fields):
    body = {"collectorId": collector.id, "amount": amount, **fields}
    return admin.post("/cash-remittances", body)


def post_generation(admin, period="2027-01"):
    return admin.post("/invoices/generate", {"period": period})


def get_invoice(client, invoice):
    return client.get(f"/invoices/{invoice.id}").json()


def get_cash_balance(collector):
    return collector.get("/collection/summary").json()["cashBalance"]


def list_items(client, path, **params):
    return client.get(path, params=params).raise_for_status().json()["items"]


def list_values(client, path, field_name, **params):
    return [item[field_name] for item in list_items(client, path, **params)]


def select_fields(body, *field_names):
    return tuple(body[field_name] for field_name in field_names)


def get_subscriber_status(admin, invoice):
    return admin.get(f"/subscribers/{invoice.subscriber_id}").json()["status"]


def run_isolation(admin, **body):
    return admin.post("/isolation-runs", body or None).raise_for_status().json()
