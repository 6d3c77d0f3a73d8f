from flask_smorest import Blueprint

blueprint = Blueprint("posters", __name__)
