import json
import re
import signal

import psycopg
import pytest
from psycopg import sql
from sqlalchemy import make_url

from dev.databases import get_database_url
from tests.files import build_image_file
from tests.production.cluster import CLOSE_PACKET, CONNECT_ERROR_PACKET, PULL_HINT_PACKET
from tests.production.processes import wait_until


@pytest.fixture
def token(cluster, phone):
    cluster.request_code(phone)
    return cluster.verify_code(phone).json()["token"]


@pytest.fixture(params=["killed", "frozen"])
def redis_outage(request, cluster):
    if request.param == "killed":
        cluster.redis.kill_group()
        yield
        cluster.redis.start_group()
    else:
        cluster.redis.signal_group(signal.SIGSTOP)
        yield
        cluster.redis.signal_group(signal.SIGCONT)


@pytest.fixture
def smtp_outage(cluster, monkeypatch):
    monkeypatch.setattr(cluster.smtp, "is_failing", True)


@pytest.fixture
def database_outage(production_environment):
    name = make_url(production_environment["DATABASE_URL"]).database
    statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    with psycopg.connect(get_database_url("postgres"), autocommit=True) as connection:
        connection.execute(statement.format(sql.Identifier(name), False))
        connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE datname = %s AND usename = current_user",
            [name],
        )
        yield
        connection.execute(statement.format(sql.Identifier(name), True))


def find_log_entries(process, request_id):
    lines = [line for line in process.read_log().splitlines() if request_id in line]
    return [json.loads(line) for line in lines]


def test_code_requested_from_one_process_signs_in_at_another(cluster, phone):
    cluster.request_code(phone)

    assert cluster.verify_code(phone).status_code == 200


def test_sale_in_an_api_process_reaches_a_socket_in_the_socket_process(cluster, token):
    with cluster.open_socket(token) as (connection, _):
        cluster.post_sale(token)

        assert connection.recv() == PULL_HINT_PACKET


def test_socket_with_an_unknown_token_is_refused(cluster):
    with cluster.open_socket("unknown") as (_, answer):
        assert answer.startswith(CONNECT_ERROR_PACKET)


def test_api_processes_share_a_rate_limit(cluster, phone):
    statuses = [cluster.request_code(phone, index % 2).status_code for index in range(6)]

    assert statuses == [204] * 5 + [429]


def test_client_address_is_the_one_that_the_proxy_appended(cluster):
    headers = {"X-Forwarded-For": "192.0.2.1, 203.0.113.7"}
    response = cluster.apis[0].send_request("GET", "/health", headers=headers)

    [entry] = find_log_entries(cluster.apis[0], response.headers["X-Request-Id"])
    assert entry["http"]["client_address"] == "203.0.113.7"


def test_request_that_reached_the_proxy_over_https_gets_hsts(cluster):
    headers = {"X-Forwarded-Proto": "https"}
    response = cluster.apis[0].send_request("GET", "/health", headers=headers)

    assert response.headers["Strict-Transport-Security"] == "max-age=31536000"


def test_worker_logs_the_id_of_the_request_that_queued_its_task(cluster, phone):
    request_id = cluster.request_code(phone).headers["X-Request-Id"]

    [entry] = wait_until(lambda: find_log_entries(cluster.worker, request_id))
    assert entry["message"].startswith("Task awning.auth.tasks.send_code_mail")


def test_scheduler_queues_periodic_tasks_for_the_worker(cluster):
    assert wait_until(lambda: "settle_pending_charges" in cluster.worker.read_log())


def test_sale_succeeds_while_smtp_is_down(cluster, token, phone, smtp_outage):
    cluster.request_code(phone)

    assert cluster.post_sale(token).status_code == 200


def test_code_is_sent_again_after_an_smtp_failure(cluster, phone, smtp_outage):
    request_id = cluster.request_code(phone).headers["X-Request-Id"]
    wait_until(lambda: find_log_entries(cluster.worker, request_id))
    cluster.smtp.is_failing = False

    assert cluster.verify_code(phone).status_code == 200


def test_database_outage_fails_readiness_but_not_liveness(cluster, database_outage):
    responses = [cluster.apis[0].send_request("GET", path) for path in ("/ready", "/health")]

    assert [response.status_code for response in responses] == [503, 204]


def test_database_outage_closes_a_new_socket_so_that_it_reconnects(cluster, database_outage):
    with cluster.open_socket("unknown") as (connection, answer):
        assert [answer, connection.recv()] == [CLOSE_PACKET, ""]


def test_sale_succeeds_while_the_worker_is_down(request, cluster, token):
    cluster.worker.kill_group()
    request.addfinalizer(cluster.worker.start_group)

    assert cluster.post_sale(token).status_code == 200


def test_sign_in_and_sale_succeed_while_redis_is_down(cluster, redis_outage, token):
    response = cluster.post_sale(token)

    assert response.status_code == 200
    # One timeout of the Redis client is 5 seconds.
    assert response.elapsed.total_seconds() < 5


@pytest.mark.parametrize("redis_outage", ["killed"], indirect=True)
def test_delivery_note_is_stored_while_redis_is_down(cluster, redis_outage, token):
    files = {"files": build_image_file()}
    response = cluster.apis[0].send_request("POST", "/intakes/recognise", token, files=files)

    assert (response.status_code, len(response.json()["imageIds"])) == (202, 1)


def test_mail_and_hints_resume_after_redis_restarts(cluster, phone):
    cluster.redis.kill_group()
    cluster.redis.start_group()
    cluster.request_code(phone)
    token = cluster.verify_code(phone).json()["token"]

    with cluster.open_socket(token) as (connection, _):
        cluster.post_sale(token)

        assert connection.recv() == PULL_HINT_PACKET


def test_logs_hold_no_code_token_or_phone_number(cluster, phone, token, smtp_outage):
    request_id = cluster.request_code(phone).headers["X-Request-Id"]
    wait_until(lambda: find_log_entries(cluster.worker, request_id))
    with cluster.open_socket(token):
        cluster.apis[0].send_request("GET", "/sales", token, params={"search": phone})
        cluster.apis[0].send_request("GET", f"/catalog/{phone}", token)

    secret_pattern = rf"{phone[2:]}|{token}|(?<![\w.]){cluster.smtp.find_code(phone)}\b"
    assert re.findall(secret_pattern, cluster.read_logs()) == []


def test_every_log_line_is_a_json_object(cluster):
    entries = [json.loads(line) for line in cluster.read_logs().splitlines()]

    assert {"gunicorn.error", "awning.requests"} <= {entry["logger"] for entry in entries}
