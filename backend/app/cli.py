"""The operator's commands: `python -m app.cli --help`."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import Annotated
from uuid import UUID

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from app.config import Settings
from app.database import create_engine, create_session_factory
from app.errors import ApiError
from app.models.account import Account
from app.models.moderation import Report
from app.models.trainer import Trainer, TrainerStatus
from app.services import accounts
from app.services.coaching import moderation, profiles
from app.services.coaching.uploads import get_account_directory

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_show_locals=False)


def run_transaction(operation: Callable[[AsyncSession], Awaitable[str]]) -> None:
    """Prints the result of `operation` after the commit."""

    async def connect_and_run() -> str:
        engine = create_engine(str(Settings().database_url))
        try:
            async with create_session_factory(engine).begin() as session:
                return await operation(session)
        finally:
            await engine.dispose()

    try:
        typer.echo(asyncio.run(connect_and_run()))
    except ApiError as error:
        typer.echo(error.detail, err=True)
        raise typer.Exit(1) from error


def escape_control_characters(text: str) -> str:
    """Keeps users' text from controlling the terminal or imitating a line of output."""
    return "".join(char if char.isprintable() else ascii(char)[1:-1] for char in text)


def format_fields(**fields: object) -> str:
    return "\n".join(
        f"{name:<12} {escape_control_characters(str(value))}"
        for name, value in fields.items()
        if value is not None
    )


def format_account(account: Account) -> str:
    return f"{account.email} ({account.display_name})"


def format_trainer(trainer: Trainer, settings: Settings) -> str:
    directory = get_account_directory(settings, trainer.id)
    return format_fields(
        trainer=format_account(trainer.account),
        revision=trainer.revision,
        issuer=trainer.certification_issuer,
        number=trainer.certification_number,
        expires=trainer.certification_expires_on,
        certificate=trainer.certificate_file_name and directory / trainer.certificate_file_name,
        photo=trainer.photo_file_name and directory / trainer.photo_file_name,
        price=trainer.price_note,
        bio=trainer.bio,
        rejection=trainer.rejection_reason,
    )


def format_report(report: Report) -> str:
    return format_fields(
        report=report.id,
        created=report.created_at.isoformat(timespec="minutes"),
        reporter=format_account(report.reporter),
        reported=format_account(report.reported),
        reason=report.reason,
        details=report.details,
    )


@cli.command()
def list_trainers(status: TrainerStatus = TrainerStatus.PENDING) -> None:
    """List trainer profiles with the paths of their files."""

    async def run(session: AsyncSession) -> str:
        settings = Settings()
        trainers = await profiles.list_profiles(session, status=status)
        entries = [format_trainer(trainer, settings) for trainer in trainers]
        return "\n\n".join(entries) or f"No trainer has the status {status}"

    run_transaction(run)


@cli.command()
def approve_trainer(
    email: str, revision: Annotated[int, typer.Option(help="As shown by list-trainers")]
) -> None:
    """Verify a trainer, unless the profile has changed since the given revision."""

    async def run(session: AsyncSession) -> str:
        trainer = await accounts.lock_trainer(session, email=email)
        profiles.approve_trainer(trainer, revision=revision)
        return f"Approved {trainer.account.email}"

    run_transaction(run)


@cli.command()
def reject_trainer(
    email: str, reason: Annotated[str, typer.Option(help="Shown to the trainer")]
) -> None:
    """Reject or unlist a trainer. Existing clients stay."""

    async def run(session: AsyncSession) -> str:
        trainer = await accounts.lock_trainer(session, email=email)
        profiles.reject_trainer(trainer, reason=reason)
        return f"Rejected {trainer.account.email}"

    run_transaction(run)


@cli.command()
def list_reports() -> None:
    """List unresolved reports, oldest first."""

    async def run(session: AsyncSession) -> str:
        reports = await moderation.load_open_reports(session)
        return "\n\n".join(map(format_report, reports)) or "No unresolved reports"

    run_transaction(run)


@cli.command()
def show_report(report_id: UUID) -> None:
    """Show a report with the request notes and latest messages between its two accounts."""

    async def run(session: AsyncSession) -> str:
        report = await moderation.load_report(session, report_id=report_id)
        notes = await moderation.load_report_notes(session, report=report)
        entries = [format_fields(note=note) for note in notes]
        entries += [
            format_fields(
                sender="reporter" if message.sender_id == report.reporter_id else "reported",
                sent=message.sent_at.isoformat(timespec="minutes"),
                body=message.body,
                payload=message.payload,
            )
            for message in await moderation.load_report_messages(session, report=report)
        ]
        return "\n\n".join([format_report(report), *entries])

    run_transaction(run)


@cli.command()
def resolve_report(report_id: UUID) -> None:
    """Remove a report from the list of unresolved reports."""

    async def run(session: AsyncSession) -> str:
        await moderation.resolve_report(session, report_id=report_id)
        return f"Resolved {report_id}"

    run_transaction(run)


@cli.command()
def suspend_account(email: str) -> None:
    """Sign an account out, end its connections and refuse its requests."""

    async def run(session: AsyncSession) -> str:
        account = await accounts.load_account(session, email=email)
        await accounts.suspend_account(session, account=account)
        return f"Suspended {account.email}"

    run_transaction(run)


@cli.command()
def reinstate_account(email: str) -> None:
    """Let a suspended account sign in again. Its connections stay ended."""

    async def run(session: AsyncSession) -> str:
        account = await accounts.load_account(session, email=email)
        account.suspended_at = None
        return f"Reinstated {account.email}"

    run_transaction(run)


if __name__ == "__main__":
    cli()
