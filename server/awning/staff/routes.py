from flask_smorest import Blueprint

blueprint = Blueprint("staff", __name__)
