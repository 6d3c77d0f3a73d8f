from flask_smorest import Blueprint

blueprint = Blueprint("imports", __name__)
