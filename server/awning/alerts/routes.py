from flask_smorest import Blueprint

blueprint = Blueprint("alerts", __name__)
