from io import BytesIO

from PIL import Image


def upload_image(client, size=(40, 30), mode="RGB"):
    stream = BytesIO()
    Image.new(mode, size).save(stream, "PNG")
    stream.seek(0)
    return client.post("/images", data={"file": (stream, "photo.png")})


def test_upload_is_served_as_jpeg(owner):
    image_id = upload_image(owner).json["id"]

    assert Image.open(BytesIO(owner.get(f"/images/{image_id}").data)).format == "JPEG"


def test_another_store_cannot_read_an_image(owner, other_owner):
    image_id = upload_image(owner).json["id"]

    assert other_owner.get(f"/images/{image_id}").status_code == 404


def test_file_that_is_not_an_image_is_refused(owner):
    response = owner.post("/images", data={"file": (BytesIO(b"text"), "photo.jpg")})

    assert response.json["code"] == "invalid_image"


def test_image_above_50_megapixels_is_refused(owner):
    assert upload_image(owner, size=(8000, 7000), mode="1").json["code"] == "image_too_large"
