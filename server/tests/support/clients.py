import re
from base64 import b64encode
from io import BytesIO

from PIL import Image

from awning.extensions import socketio
from dev.payloads import generate_id

PASSWORD = "correct horse battery"


class ConsoleClient:
    """An agent's browser."""

    def __init__(self, app):
        self.http = app.test_client()

    def get(self, path, **query):
        return self.http.get(f"/console{path}", query_string=query)

    def post(self, path, **values):
        token = re.search(r'name="csrf-token" content="(.+?)"', self.get("/sign-in").text)[1]
        return self.http.post(f"/console{path}", data={"csrf_token": token, **values})

    def sign_in(self, email, password=PASSWORD):
        return self.post("/sign-in", email=email, password=password)

    def get_thread(self, register, path="", **query):
        return self.get(f"{get_thread_path(register)}{path}", **query)

    def post_to_thread(self, register, action, **values):
        return self.post(f"{get_thread_path(register)}/{action}", **values)

    def list_inbox(self, *registers, **filters):
        """Return those of `registers` whose threads the inbox shows, in its order."""
        registers_by_id = {str(register.session.staff_id): register for register in registers}
        thread_ids = re.findall(r'id="thread-([\w-]{36})"', self.get("/", **filters).text)
        return [registers_by_id[key] for key in thread_ids if key in registers_by_id]


def get_thread_path(register):
    return f"/threads/{register.store_id}/{register.session.staff_id}"


def send_message(register, text="Help", **fields):
    return register.post("/support/messages", {"id": generate_id(), "text": text, **fields})


def send_photo(register):
    """Return the saved message."""
    stream = BytesIO()
    Image.new("RGB", (40, 30)).save(stream, "PNG")
    response = send_message(register, "", photo=b64encode(stream.getvalue()).decode())
    return response.json["messages"][-1]


def list_texts(register, **query):
    messages = register.get("/support/messages", **query).json["messages"]
    return [message["text"] for message in messages]


def connect_socket(register):
    return socketio.test_client(register.app, auth={"token": register.session.token})
