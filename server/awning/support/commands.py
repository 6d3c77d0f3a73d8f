import click
from flask.cli import AppGroup
from marshmallow import ValidationError, validate

from awning.support import agents
from awning.support.models import Agent

MIN_PASSWORD_LENGTH = 12

commands = AppGroup("support", help="Manage the agents of the support console.")


def validate_password(_context: click.Context, _parameter: click.Parameter, password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise click.BadParameter(f"password is shorter than min_length={MIN_PASSWORD_LENGTH}")
    return password


def get_agent(email: str) -> Agent:
    agent = agents.find_agent(email)
    if agent is None:
        raise click.ClickException(f"no agent has email={email}")
    return agent


@commands.command("create-agent")
@click.argument("email")
@click.option("--name", prompt=True, help="The name that stores see above a reply.")
@click.password_option(callback=validate_password)
def create_agent(email: str, name: str, password: str) -> None:
    """Create the agent EMAIL."""
    try:
        validate.Email()(email)
    except ValidationError:
        raise click.ClickException(f"email={email} is not an email address") from None
    if agents.find_agent(email):
        raise click.ClickException(f"email={email} already belongs to an agent")
    agents.create_agent(email, name, password)
    click.echo(f"Created agent email={email}")


@commands.command("reset-password")
@click.argument("email")
@click.password_option(callback=validate_password)
def reset_password(email: str, password: str) -> None:
    """Replace the password of EMAIL, end its sessions and enable it."""
    agents.reset_password(get_agent(email), password)
    click.echo(f"Reset the password of email={email}")


@commands.command("disable-agent")
@click.argument("email")
def disable_agent(email: str) -> None:
    """End the sessions of EMAIL and refuse its sign-ins."""
    agents.disable_agent(get_agent(email))
    click.echo(f"Disabled agent email={email}")
