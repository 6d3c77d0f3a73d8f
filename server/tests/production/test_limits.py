"""Input far past each stated limit, sent to a gunicorn process with little memory to spare."""

import os
import re
import resource
import sys
from io import BytesIO
from pathlib import Path
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from dev.payloads import build_operation, build_product, build_sale, build_sale_line, generate_id
from tests.files import build_image_file
from tests.production.processes import Gunicorn, build_environment, wait_until

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="prlimit needs Linux")

MEGABYTE = 2**20
MEMORY_CAP_BYTES = 768 * MEGABYTE
MAX_CPU_SECONDS = 5
EMPTY_OBJECTS = [{}] * 1_000_000


@pytest.fixture(scope="module")
def server(app, tmp_path_factory):
    database_url = app.config["SQLALCHEMY_DATABASE_URI"].render_as_string(hide_password=False)
    log_path = tmp_path_factory.mktemp("limits") / "api.log"
    with Gunicorn(build_environment(database_url), log_path) as gunicorn:
        wait_until(gunicorn.is_ready)
        limits = (MEMORY_CAP_BYTES, MEMORY_CAP_BYTES)
        resource.prlimit(get_worker_pid(gunicorn), resource.RLIMIT_DATA, limits)
        yield gunicorn


def get_worker_pid(gunicorn):
    return int(re.search(r"Booting worker with pid: (\d+)", gunicorn.read_log())[1])


def read_cpu_seconds(gunicorn):
    """Unlike elapsed time, CPU time hardly depends on the machine's load."""
    fields = Path(f"/proc/{get_worker_pid(gunicorn)}/stat").read_text().rpartition(")")[2].split()
    user_ticks, system_ticks = map(int, fields[11:13])
    return (user_ticks + system_ticks) / os.sysconf("SC_CLK_TCK")


def build_zip_bomb():
    stream = BytesIO()
    with (
        ZipFile(stream, "w", ZIP_DEFLATED, compresslevel=1) as archive,
        archive.open("xl/sharedStrings.xml", "w") as entry,
    ):
        entry.writelines([bytes(MEGABYTE)] * 400)
    return stream.getvalue()


def build_import(content, name="list.csv"):
    return "/imports?kind=products", {"files": {"file": (name, content)}}


def build_push(type_name, payload):
    return "/sync", {"json": {"operations": [build_operation(type_name, payload)]}}


def build_sale_push(**fields):
    return build_push("sale.create", {**build_sale([build_sale_line(build_product())]), **fields})


def build_raw_push(content):
    return "/sync", {"content": content, "headers": {"Content-Type": "application/json"}}


# Name -> a function that returns the path and request options, and text of the expected refusal.
CASES = {
    "body": (lambda: build_raw_push(b" " * 6 * MEGABYTE), '"maxMegabytes":5'),
    "chunked body": (lambda: build_raw_push(iter([b" " * MEGABYTE] * 6)), '"maxMegabytes":5'),
    "JSON depth": (lambda: build_raw_push(b"[" * MEGABYTE), "nested too deeply"),
    "JSON digits": (lambda: build_raw_push(b"9" * MEGABYTE), "too many digits"),
    "photo bytes": (
        lambda: ("/images", {"files": {"file": bytes(16 * MEGABYTE)}}),
        '"maxMegabytes":15',
    ),
    "photo pixels": (
        lambda: ("/images", {"files": {"file": build_image_file((9000, 9000))}}),
        '"maxMegapixels":50',
    ),
    "note pages": (
        lambda: ("/intakes/recognise", {"files": [("files", build_image_file())] * 500}),
        '"maxPageCount":5',
    ),
    "import bytes": (lambda: build_import(bytes(21 * MEGABYTE)), '"maxMegabytes":20'),
    "import rows": (
        lambda: build_import(b"Name,Price\n" + b"a,1\n" * 4_000_000),
        '"maxRows":100000',
    ),
    "import blank rows": (
        lambda: build_import(b"Name,Price\n" + b"\n" * 19 * MEGABYTE),
        '"maxRows":100000',
    ),
    "import header columns": (
        lambda: build_import(b"Name,Price" + b"," * 15 * MEGABYTE + b"\na,1" * 90_000),
        '"maxColumns":256',
    ),
    "import row columns": (
        lambda: build_import(b"Name,Price\n" + b"ab," * 6 * MEGABYTE),
        '"maxColumns":256',
    ),
    "unpacked workbook": (lambda: build_import(build_zip_bomb(), "a.xlsx"), '"maxMegabytes":300'),
    "operations": (
        lambda: ("/sync", {"json": {"operations": EMPTY_OBJECTS}}),
        "maximum length 200",
    ),
    "sale lines": (lambda: build_sale_push(lines=EMPTY_OBJECTS), "between 1 and 1500"),
    "promotion products": (
        lambda: build_push("promotion.save", {"productIds": EMPTY_OBJECTS}),
        "maximum length 5000",
    ),
    "quantity": (lambda: build_sale_push(lines=[{"qty": "1e999999999"}]), "equal to 99999"),
    "amount": (lambda: build_sale_push(total=10**4000), "equal to 100000000000"),
    "name": (
        lambda: build_push("product.save", build_product(name="x" * 4 * MEGABYTE)),
        "between 1 and 200",
    ),
    "barcode": (
        lambda: build_push("product.save", build_product(["1" * 4 * MEGABYTE])),
        "between 1 and 64",
    ),
    "message": (
        lambda: ("/support/messages", {"json": {"id": generate_id(), "text": "x" * 4 * MEGABYTE}}),
        "between 0 and 4000",
    ),
}


@pytest.mark.parametrize("name", CASES)
def test_input_past_a_limit_is_refused_quickly_with_the_limit(server, owner, name):
    build_request, expected_text = CASES[name]
    path, options = build_request()
    start_cpu_seconds = read_cpu_seconds(server)

    response = server.send_request("POST", path, owner.session.token, **options)

    assert expected_text in response.text[:2000]
    assert read_cpu_seconds(server) - start_cpu_seconds < MAX_CPU_SECONDS
