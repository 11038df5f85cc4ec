from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException

from app.database import report_outage
from app.errors import ApiError, ConcurrentDeletionError, InvalidRequestError

MAX_REPORTED_VALIDATION_ERRORS = 5


def create_error_response(
    status_code: int, code: str, detail: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    # A detail can quote a field name from the request, which may hold a lone surrogate.
    encodable_detail = detail.encode(errors="replace").decode()
    return JSONResponse({"code": code, "detail": encodable_detail}, status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error.status_code, error.code, error.detail, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        detail = "; ".join(
            f"{'.'.join(map(str, item['loc']))}: {item['msg']}"
            for item in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
        )
        return create_error_response(422, InvalidRequestError.code, detail)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        return create_error_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(PoolTimeoutError)
    async def handle_pool_timeout(request: Request, error: PoolTimeoutError) -> JSONResponse:
        return await handle_api_error(request, report_outage(error))

    @app.exception_handler(StaleDataError)
    async def handle_deleted_row(request: Request, _: StaleDataError) -> JSONResponse:
        return await handle_api_error(request, ConcurrentDeletionError())

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        return create_error_response(500, "internal_error", "Unhandled server error")
