from flask import Flask
from flask_smorest import Api

from awning.alerts.routes import blueprint as alerts_blueprint
from awning.auth.routes import blueprint as auth_blueprint
from awning.catalog.commands import commands as catalog_commands
from awning.catalog.routes import blueprint as catalog_blueprint
from awning.health import blueprint as health_blueprint
from awning.images.routes import blueprint as images_blueprint
from awning.imports.commands import commands as imports_commands
from awning.imports.routes import blueprint as imports_blueprint
from awning.intakes.commands import commands as intakes_commands
from awning.intakes.routes import blueprint as intakes_blueprint
from awning.inventory.routes import blueprint as inventory_blueprint
from awning.members.routes import blueprint as members_blueprint
from awning.payments.routes import blueprint as payments_blueprint
from awning.plans.routes import blueprint as plans_blueprint
from awning.posters.routes import blueprint as posters_blueprint
from awning.products.routes import blueprint as products_blueprint
from awning.refunds.routes import blueprint as refunds_blueprint
from awning.reports.routes import blueprint as reports_blueprint
from awning.sales.routes import blueprint as sales_blueprint
from awning.shifts.routes import blueprint as shifts_blueprint
from awning.staff.routes import blueprint as staff_blueprint
from awning.stores.routes import blueprint as stores_blueprint
from awning.support.commands import commands as support_commands
from awning.support.console import register_console
from awning.support.routes import blueprint as support_blueprint
from awning.sync.commands import commands as sync_commands
from awning.sync.routes import blueprint as sync_blueprint
from awning.sync.schemas import OperationPayloadsSchema


def register_blueprints(app: Flask, api: Api) -> None:
    api.register_blueprint(health_blueprint)
    api.register_blueprint(stores_blueprint)
    api.register_blueprint(auth_blueprint)
    api.register_blueprint(catalog_blueprint)
    api.register_blueprint(images_blueprint)
    api.register_blueprint(products_blueprint)
    api.register_blueprint(members_blueprint)
    api.register_blueprint(payments_blueprint)
    api.register_blueprint(sales_blueprint)
    api.register_blueprint(refunds_blueprint)
    api.register_blueprint(imports_blueprint)
    api.register_blueprint(inventory_blueprint)
    api.register_blueprint(intakes_blueprint)
    api.register_blueprint(alerts_blueprint)
    api.register_blueprint(support_blueprint)
    api.register_blueprint(reports_blueprint)
    api.register_blueprint(posters_blueprint)
    api.register_blueprint(plans_blueprint)
    api.register_blueprint(staff_blueprint)
    api.register_blueprint(shifts_blueprint)
    api.register_blueprint(sync_blueprint)
    api.spec.components.schema("OperationPayloads", schema=OperationPayloadsSchema)
    register_console(app)

    app.cli.add_command(catalog_commands)
    app.cli.add_command(imports_commands)
    app.cli.add_command(intakes_commands)
    app.cli.add_command(support_commands)
    app.cli.add_command(sync_commands)
