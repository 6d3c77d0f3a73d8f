"""Migrates, seeds the demo stores once, and serves the API with its worker and scheduler."""

import logging
import signal
import sys
from contextlib import nullcontext
from threading import Thread

import click
from celery import Celery
from celery.beat import EmbeddedService
from flask_migrate import upgrade
from werkzeug import run_simple

from dev.app import create_app
from dev.databases import create_database_if_missing, create_temporary_database, get_database_url
from dev.demo.seed import seed_demo_data
from dev.support import AGENT_EMAIL, AGENT_PASSWORD, seed_support


def start_background_jobs(celery_app: Celery) -> None:
    worker = celery_app.WorkController(pool_cls="threads", concurrency=4, prefetch_multiplier=0)
    Thread(target=worker.start, daemon=True).start()
    EmbeddedService(celery_app, thread=True, scheduler_cls="celery.beat:Scheduler").start()


@click.command()
@click.option("--host", default="0.0.0.0", help="All interfaces, so that a phone can connect.")
@click.option("--port", default=8000)
@click.option("--temporary-database", is_flag=True, help="Use a new database and drop it on exit.")
def run_server(host: str, port: int, temporary_database: bool) -> None:
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    database = (
        create_temporary_database() if temporary_database else nullcontext(get_database_url())
    )
    with database as database_url:
        create_database_if_missing(database_url)
        app = create_app(database_url)
        # Development has no TLS, and Safari drops a Secure cookie even on localhost.
        app.config["SESSION_COOKIE_SECURE"] = False
        with app.app_context():
            upgrade()
            seed_demo_data()
            seed_support()
        start_background_jobs(app.extensions["celery"])
        logging.getLogger("werkzeug").setLevel(logging.WARNING)
        click.echo(f"Awning API: http://localhost:{port}")
        console_url = f"http://localhost:{port}/console/"
        click.echo(f"Support console: {console_url} ({AGENT_EMAIL}, password {AGENT_PASSWORD})")
        run_simple(host, port, app, threaded=True)


run_server()
