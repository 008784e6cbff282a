"""An accepted request for each write whose preconditions generated values rarely meet.

Each method creates the records that its request needs, so it can be called repeatedly.
"""

from dataclasses import dataclass, field
from datetime import timedelta
from itertools import count

from sambung.models.user import Role
from tests.api_client import ApiClient
from tests.factory import PASSWORD
from tests.images import upload_image
from tests.sample_data import SCHEDULE, create_resource

POSITION = {"lat": -7.8, "lng": 110.4}
REASON = {"reason": "Entered twice"}
BUILDERS_BY_OPERATION_LABEL = {}


@dataclass(frozen=True)
class AcceptedRequest:
    sender: ApiClient
    body: dict | None = None
    path_parameters: dict = field(default_factory=dict)


def register_builder(operation_label):
    def register_method(method):
        BUILDERS_BY_OPERATION_LABEL[operation_label] = method
        return method

    return register_method


class AcceptedRequestBuilder:
    def __init__(self, factory, sign_in, fake):
        self.factory = factory
        self.sign_in = sign_in
        self.fake = fake
        self.admin = self.create_client(Role.ADMIN)
        self.router = factory.create_router(**fake.get_router_columns(factory.context))
        self.clock = factory.context.clock
        self.sequence = count(1)

    def build_request(self, operation_label):
        return BUILDERS_BY_OPERATION_LABEL[operation_label](self)

    def create_client(self, role):
        return self.sign_in(self.factory.create_user(role))

    def create_name(self):
        return f"accepted{next(self.sequence)}"

    def create_ticket(self):
        """Return a technician's client, and the path parameters of a ticket assigned to them."""
        technician = self.create_client(Role.TECHNICIAN)
        return technician, {"ticket_id": self.factory.create_ticket(assignee_id=technician.id).id}

    def create_payment_body(self, method):
        return {"invoiceId": self.factory.create_invoice().id, "amount": 50_000, "method": method}

    def create_unapplied_payment(self):
        body = {"amount": 200_000, "method": "cash", "payerName": "Ani"}
        result = create_resource(self.admin, "/unapplied-payments", **body)
        return {"unapplied_payment_id": result["unappliedPayment"]["id"]}

    @register_builder("POST /auth/login")
    def build_login(self):
        body = {"username": self.admin.user.username, "password": PASSWORD}
        return AcceptedRequest(self.admin, body)

    @register_builder("POST /auth/password")
    def build_password_change(self):
        body = {"currentPassword": PASSWORD, "newPassword": "another-password"}
        return AcceptedRequest(self.create_client(Role.COLLECTOR), body)

    @register_builder("DELETE /plans/{plan_id}")
    def build_plan_deletion(self):
        return AcceptedRequest(self.admin, None, {"plan_id": self.factory.create_plan().id})

    @register_builder("POST /subscribers/import")
    def build_subscriber_import(self):
        content = f"name,plan\n{self.create_name()},{self.factory.create_plan().name}\n"
        return AcceptedRequest(self.admin, {"file": content.encode()})

    @register_builder("POST /tickets")
    def build_ticket_creation(self):
        body = {"type": "complaint", "description": "No internet"}
        subscriber = self.factory.create_subscriber()
        return AcceptedRequest(self.admin, {**body, "subscriberId": subscriber.id})

    @register_builder("POST /tickets/{ticket_id}/assign")
    def build_ticket_assignment(self):
        _, path_parameters = self.create_ticket()
        body = {"assigneeId": self.factory.create_user().id}
        return AcceptedRequest(self.admin, body, path_parameters)

    @register_builder("POST /tickets/{ticket_id}/status")
    def build_ticket_status_change(self):
        technician, path_parameters = self.create_ticket()
        return AcceptedRequest(technician, {"status": "on_the_way"}, path_parameters)

    @register_builder("POST /tickets/{ticket_id}/photos")
    def build_photo_attachment(self):
        technician, path_parameters = self.create_ticket()
        return AcceptedRequest(technician, {"url": upload_image(technician)}, path_parameters)

    @register_builder("DELETE /tickets/{ticket_id}/photos/{photo_id}")
    def build_photo_removal(self):
        technician, path_parameters = self.create_ticket()
        path = "/tickets/{ticket_id}".format(**path_parameters)
        create_resource(technician, f"{path}/photos", url=upload_image(technician))
        (photo,) = technician.get(path).json()["photos"]
        return AcceptedRequest(technician, None, {**path_parameters, "photo_id": photo["id"]})

    @register_builder("POST /routers")
    def build_router_creation(self):
        return AcceptedRequest(self.admin, {**self.fake.get_access(), "name": self.create_name()})

    @register_builder("POST /routers/test")
    def build_router_test(self):
        return AcceptedRequest(self.admin, self.fake.get_access())

    @register_builder("PATCH /routers/{router_id}")
    def build_router_update(self):
        return AcceptedRequest(self.admin, self.fake.get_access(), {"router_id": self.router.id})

    @register_builder("DELETE /routers/{router_id}")
    def build_router_deletion(self):
        return AcceptedRequest(self.admin, None, {"router_id": self.factory.create_router().id})

    @register_builder("POST /routers/{router_id}/secrets/link")
    def build_secret_link(self):
        secret = self.fake.add_secret(self.create_name())
        body = {"pppUsername": secret["name"], "subscriberId": self.factory.create_subscriber().id}
        return AcceptedRequest(self.admin, body, {"router_id": self.router.id})

    @register_builder("POST /routers/{router_id}/secrets/import")
    def build_secret_import(self):
        secret = self.fake.add_secret(self.create_name())
        body = {"pppUsernames": [secret["name"]], "planId": self.factory.create_plan().id}
        return AcceptedRequest(self.admin, body, {"router_id": self.router.id})

    @register_builder("POST /subscribers/{subscriber_id}/secret")
    def build_secret_creation(self):
        subscriber = self.factory.create_subscriber(
            router_id=self.router.id, ppp_username=self.create_name()
        )
        body = {"password": "ppp-password", "profile": "20M"}
        return AcceptedRequest(self.admin, body, {"subscriber_id": subscriber.id})

    @register_builder("POST /attendance/check-in")
    def build_check_in(self):
        return AcceptedRequest(self.create_client(Role.TECHNICIAN), POSITION)

    @register_builder("POST /attendance/check-out")
    def build_check_out(self):
        technician = self.create_client(Role.TECHNICIAN)
        create_resource(technician, "/attendance/check-in", **POSITION)
        self.clock.advance(minutes=1)
        return AcceptedRequest(technician, POSITION)

    @register_builder("POST /attendance/corrections")
    def build_attendance_correction(self):
        check_in_at = self.clock.now() - timedelta(days=1)
        body = {
            "userId": self.factory.create_user().id,
            "date": check_in_at.date().isoformat(),
            "checkInAt": check_in_at.isoformat(),
            "checkOutAt": (check_in_at + timedelta(hours=8)).isoformat(),
        }
        return AcceptedRequest(self.admin, body | REASON)

    @register_builder("PUT /schedules/{role}")
    def build_schedule_update(self):
        return AcceptedRequest(self.admin, SCHEDULE, {"role": "collector"})

    @register_builder("POST /holidays")
    def build_holiday_creation(self):
        day = self.clock.now().date() + timedelta(days=400 + next(self.sequence))
        return AcceptedRequest(self.admin, {"date": day.isoformat(), "name": "Company day"})

    @register_builder("POST /leaves")
    def build_leave_creation(self):
        day = self.clock.now().date().isoformat()
        body = {"userId": self.factory.create_user().id, "startDate": day, "endDate": day}
        return AcceptedRequest(self.admin, body)

    @register_builder("PATCH /invoices/{invoice_id}")
    def build_invoice_update(self):
        body = {"collectorId": self.factory.create_user(Role.COLLECTOR).id}
        return AcceptedRequest(self.admin, body, {"invoice_id": self.factory.create_invoice().id})

    @register_builder("POST /invoices/reassign")
    def build_invoice_reassignment(self):
        collector = self.factory.create_user(Role.COLLECTOR)
        body = {"collectorId": collector.id, "invoiceIds": [self.factory.create_invoice().id]}
        return AcceptedRequest(self.admin, body)

    @register_builder("POST /invoices/{invoice_id}/void")
    def build_invoice_void(self):
        return AcceptedRequest(self.admin, REASON, {"invoice_id": self.factory.create_invoice().id})

    @register_builder("POST /visits")
    def build_visit(self):
        collector = self.create_client(Role.COLLECTOR)
        invoice = self.factory.create_invoice(collector_id=collector.id)
        body = {"subscriberId": invoice.subscriber_id, "outcome": "not_home"}
        return AcceptedRequest(collector, body)

    @register_builder("POST /payments")
    def build_payment(self):
        return AcceptedRequest(self.admin, self.create_payment_body("transfer"))

    @register_builder("POST /payments/{payment_id}/reverse")
    def build_payment_reversal(self):
        payment = create_resource(self.admin, "/payments", **self.create_payment_body("cash"))
        return AcceptedRequest(self.admin, REASON, {"payment_id": payment["id"]})

    @register_builder("PUT /payments/{payment_id}/verification")
    def build_payment_verification(self):
        payment = create_resource(self.admin, "/payments", **self.create_payment_body("transfer"))
        return AcceptedRequest(self.admin, None, {"payment_id": payment["id"]})

    @register_builder("POST /unapplied-payments/{unapplied_payment_id}/apply")
    def build_payment_application(self):
        body = {"invoiceId": self.factory.create_invoice().id}
        return AcceptedRequest(self.admin, body, self.create_unapplied_payment())

    @register_builder("POST /unapplied-payments/{unapplied_payment_id}/refund")
    def build_refund(self):
        return AcceptedRequest(self.admin, REASON, self.create_unapplied_payment())

    @register_builder("POST /cash-reimbursements")
    def build_reimbursement(self):
        body = {"collectorId": self.factory.create_user(Role.COLLECTOR).id, "amount": 200_000}
        create_resource(self.admin, "/cash-remittances", acceptSurplus=True, **body)
        return AcceptedRequest(self.admin, body)
