from flask_smorest import Blueprint

blueprint = Blueprint("support", __name__)
