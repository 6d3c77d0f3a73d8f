from tests.sample_store import SampleStore

PREFLIGHT_HEADERS = {"Origin": "https://app.test", "Access-Control-Request-Method": "GET"}


def test_each_response_has_its_own_request_id(client):
    assert len({client.get("/health").headers["X-Request-Id"] for _ in range(2)}) == 2


def test_error_response_has_the_security_headers(client):
    headers = client.get("/missing").headers

    assert headers["Content-Security-Policy"] == "default-src 'none'; frame-ancestors 'none'"
    assert headers["X-Content-Type-Options"] == "nosniff"


def test_store_data_is_not_cacheable(owner):
    assert owner.get("/sync").headers["Cache-Control"] == "no-store"


def test_image_keeps_its_own_cache_policy(owner):
    response = owner.get(f"/images/{SampleStore(owner).image['id']}")

    assert response.headers["Cache-Control"] == "private, max-age=31536000, immutable"


def test_console_keeps_its_own_content_security_policy(client):
    policy = client.get("/console/sign-in").headers["Content-Security-Policy"]

    assert policy.startswith("default-src 'self'")


def test_preflight_to_an_unknown_path_succeeds(client):
    assert client.options("/missing", headers=PREFLIGHT_HEADERS).status_code == 204


def test_unlisted_origin_is_not_allowed(client):
    response = client.options("/sync", headers=PREFLIGHT_HEADERS)

    assert "Access-Control-Allow-Origin" not in response.headers


def test_forwarded_address_is_ignored_without_a_trusted_proxy(client, caplog):
    with caplog.at_level("INFO"):
        client.get("/health", headers={"X-Forwarded-For": "203.0.113.7"})

    assert caplog.records[-1].http["client_address"] == "127.0.0.1"
