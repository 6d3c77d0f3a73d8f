from flask import Flask
from flask_smorest import Api

from awning.auth.routes import blueprint as auth_blueprint
from awning.catalog.routes import blueprint as catalog_blueprint
from awning.images.routes import blueprint as images_blueprint
from awning.members.routes import blueprint as members_blueprint
from awning.payments.routes import blueprint as payments_blueprint
from awning.products.routes import blueprint as products_blueprint
from awning.refunds.routes import blueprint as refunds_blueprint
from awning.sales.routes import blueprint as sales_blueprint
from awning.stores.routes import blueprint as stores_blueprint
from awning.sync.commands import commands as sync_commands
from awning.sync.routes import blueprint as sync_blueprint
from awning.sync.schemas import OperationPayloadsSchema


def register_blueprints(app: Flask, api: Api) -> None:
    api.register_blueprint(stores_blueprint)
    api.register_blueprint(auth_blueprint)
    api.register_blueprint(catalog_blueprint)
    api.register_blueprint(images_blueprint)
    api.register_blueprint(products_blueprint)
    api.register_blueprint(members_blueprint)
    api.register_blueprint(payments_blueprint)
    api.register_blueprint(sales_blueprint)
    api.register_blueprint(refunds_blueprint)
    api.register_blueprint(sync_blueprint)
    api.spec.components.schema("OperationPayloads", schema=OperationPayloadsSchema)

    app.cli.add_command(sync_commands)
