from flask_smorest import Blueprint

blueprint = Blueprint("shifts", __name__)
