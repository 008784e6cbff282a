from fastapi import APIRouter

from sambung.auth.dependencies import Admin, AnyStaff
from sambung.context import Context
from sambung.mail import alerts
from sambung.routing import ThreadPoolRoute
from sambung.settings import queries, service
from sambung.settings.schemas import SettingsResponse, SettingsUpdate

router = APIRouter(prefix="/settings", tags=["settings"], route_class=ThreadPoolRoute)


@router.get("")
def get_settings(actor: AnyStaff, context: Context) -> SettingsResponse:
    with context.database.read() as session:
        return queries.get_settings_response(session, config=context.config, role=actor.role)


@router.patch("")
def update_settings(body: SettingsUpdate, actor: Admin, context: Context) -> SettingsResponse:
    with context.database.write() as session:
        service.update_settings(session, values=body)
        return queries.get_settings_response(session, config=context.config, role=actor.role)


@router.post("/test-mail", status_code=204)
def send_test_mail(_actor: Admin, context: Context) -> None:
    alerts.send_test_mail(context)
