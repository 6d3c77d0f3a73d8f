import click
from flask.cli import AppGroup

from awning.sync import audit, recovery

commands = AppGroup("sync", help="Recover from a failed operation or a database restore.")


@commands.command("rotate-epoch")
def rotate_epoch() -> None:
    """After a restore, make every register push its recent operations and download afresh."""
    recovery.rotate_epochs()
    click.echo("Rotated the epoch of every store.")


@commands.command("replay-failed")
def replay_failed() -> None:
    """Apply the operations that failed with an unexpected error."""
    applied_count, failed_count = recovery.replay_failed_operations()
    click.echo(f"applied_count={applied_count} failed_count={failed_count}")
    if failed_count:
        raise SystemExit(1)


@commands.command("audit")
def audit_ledgers() -> None:
    """List the cached totals and synced records that differ from their source rows."""
    discrepancies = list(audit.find_discrepancies())
    click.echo("\n".join(discrepancies) or "Every cached total equals its ledger.")
    if discrepancies:
        raise SystemExit(1)
