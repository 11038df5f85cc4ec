"""The web page for deleting an account without the app, which Google Play requires.

No step depends on whether the address has an account, so the page reveals none.
"""

from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader, StrictUndefined
from pydantic import ValidationError

from app.dependencies import AppMailer, AppSettings, ClientAddress, DatabaseSession
from app.errors import ApiError, InvalidRequestError
from app.schemas.auth import CodeRequest, CodeVerificationRequest
from app.services.account_deletion import delete_account
from app.services.one_time_codes import (
    CODE_LIFETIME_MINUTES,
    DELETE_ACCOUNT,
    CodeAlreadySentError,
    redeem_code,
    send_code,
)

PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
}

FormText = Annotated[str, Form()]

router = APIRouter(prefix="/delete-account", include_in_schema=False)
templates = Environment(
    loader=FileSystemLoader(Path(__file__).parents[1] / "templates"),
    autoescape=True,
    undefined=StrictUndefined,
)


def render_page(name: str, *, email: str, error: ApiError | None = None) -> HTMLResponse:
    content = templates.get_template(f"account_deletion/{name}.html").render(
        email=email, error=error, code_lifetime_minutes=CODE_LIFETIME_MINUTES
    )
    return HTMLResponse(content, error.status_code if error else 200, PAGE_HEADERS)


@router.get("")
async def show_deletion_page() -> HTMLResponse:
    return render_page("email", email="")


@router.post("")
async def request_deletion_code(
    session: DatabaseSession,
    settings: AppSettings,
    mailer: AppMailer,
    client_address: ClientAddress,
    email: FormText = "",
) -> HTMLResponse:
    try:
        email = CodeRequest(email=email).email
        await send_code(
            session,
            settings,
            mailer,
            email=email,
            purpose=DELETE_ACCOUNT,
            client_address=client_address,
        )
    except ValidationError:
        return render_page("email", email=email, error=InvalidRequestError("email is malformed"))
    except ApiError as error:
        await session.rollback()
        name = "code" if isinstance(error, CodeAlreadySentError) else "email"
        return render_page(name, email=email, error=error)
    return render_page("code", email=email)


@router.post("/confirmation")
async def confirm_deletion(
    session: DatabaseSession, settings: AppSettings, email: FormText = "", code: FormText = ""
) -> HTMLResponse:
    try:
        form = CodeVerificationRequest(email=email, code=code)
        await redeem_code(
            session, settings, email=form.email, purpose=DELETE_ACCOUNT, code=form.code
        )
        await delete_account(session, settings, email=form.email)
    except ValidationError:
        return render_page("code", email=email, error=InvalidRequestError("code is malformed"))
    except ApiError as error:
        await session.rollback()
        return render_page("code", email=email, error=error)
    return render_page("done", email=form.email)
