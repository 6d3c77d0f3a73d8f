"""Prints a new database and its store's sessions as JSON, and drops it when stdin closes."""

import json
import sys

import click
from flask_migrate import upgrade

from awning.auth.schemas import SessionSchema
from awning.extensions import db
from awning.stores.models import Role
from dev.accounts import create_owner, create_staff_member
from dev.app import create_app
from dev.databases import create_temporary_database

with create_temporary_database() as database_url:
    with create_app(database_url).app_context():
        upgrade()
        owner = create_owner("+12025550101", "Owner", name="Simulation", cashRoundingIncrement=5)
        sessions = [
            owner,
            create_staff_member(owner.store_id, "+12025550102", "Partner", Role.OWNER),
            create_staff_member(owner.store_id, "+12025550103", "Cashier", Role.CASHIER),
        ]
        db.session.close()
        db.engine.dispose()
    grants = SessionSchema(many=True).dump(sessions)
    click.echo(json.dumps({"databaseUrl": database_url, "grants": grants}))
    sys.stdin.read()
