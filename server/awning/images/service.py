from io import BytesIO
from typing import IO
from uuid import UUID, uuid4

from flask import Response, send_file
from PIL import Image, ImageOps
from werkzeug.utils import secure_filename

from awning.errors import ApiError
from awning.extensions import db
from awning.images.models import StoredImage
from awning.limits import MAX_IMAGE_PIXELS

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
UPLOAD_MAX_SIDE_PIXELS = 1600
JPEG_QUALITY = 90


def decode_image(stream: IO[bytes], max_side_pixels: int) -> Image.Image:
    """Return the upload as upright RGB, without metadata and within `max_side_pixels`."""
    try:
        source = Image.open(stream, formats=ACCEPTED_FORMATS)
        if source.width * source.height > MAX_IMAGE_PIXELS:
            raise Image.DecompressionBombError
        source.thumbnail((max_side_pixels, max_side_pixels))
        image = ImageOps.exif_transpose(source).convert("RGBA")
    except Image.DecompressionBombError:
        message = f"image exceeds max_pixels={MAX_IMAGE_PIXELS}"
        details = {"maxMegapixels": MAX_IMAGE_PIXELS // 10**6}
        raise ApiError(413, "image_too_large", message, details) from None
    except (OSError, SyntaxError, ValueError):
        message = f"file is not a readable image in one of {ACCEPTED_FORMATS}"
        raise ApiError(422, "invalid_image", message) from None
    return Image.alpha_composite(Image.new("RGBA", image.size, "white"), image).convert("RGB")


def add_image(store_id: UUID, image: Image.Image) -> StoredImage:
    """Encode `image` and add it to the session under a generated id."""
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY, subsampling=0)
    stored_image = StoredImage(
        store_id=store_id,
        id=uuid4(),
        width=image.width,
        height=image.height,
        content=buffer.getvalue(),
    )
    db.session.add(stored_image)
    return stored_image


def save_upload(store_id: UUID, stream: IO[bytes]) -> StoredImage:
    stored_image = add_image(store_id, decode_image(stream, UPLOAD_MAX_SIDE_PIXELS))
    db.session.commit()
    return stored_image


def send_image(image: StoredImage) -> Response:
    response = send_file(BytesIO(image.content), download_name=secure_filename(f"{image.id}.jpg"))
    response.headers["Cache-Control"] = "private, max-age=31536000, immutable"
    return response
