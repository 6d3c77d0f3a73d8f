from flask_smorest import Blueprint

blueprint = Blueprint("reports", __name__)
