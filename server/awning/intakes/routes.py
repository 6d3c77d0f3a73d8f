from flask_smorest import Blueprint

blueprint = Blueprint("intakes", __name__)
