from io import BytesIO

import pytest


@pytest.fixture
def post_file(owner):
    def post(content, path="/imports", *, client=owner, name="list.csv", **query):
        body = content.encode() if isinstance(content, str) else content
        return client.request(
            "POST",
            path,
            query_string={"kind": "products", **query},
            data={"file": (BytesIO(body), name)},
        )

    return post
