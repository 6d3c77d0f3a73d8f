from flask_smorest import Blueprint

blueprint = Blueprint("inventory", __name__)
