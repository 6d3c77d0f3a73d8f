"""Fills a design's SVG template and rasterises it."""

from base64 import b64encode
from io import BytesIO
from math import cos, radians, sin

from jinja2 import Environment, PackageLoader, StrictUndefined
from PIL import Image
from resvg_py import svg_to_bytes

from awning.images.service import JPEG_QUALITY, decode_image
from awning.posters.content import PosterContent
from awning.posters.scenes import SCENE_FORMATS
from awning.posters.typesetting import Paragraph, draw_column, draw_text

PREVIEW_WIDTH_PIXELS = 600
# A photo is cropped to its frame, so its longer side needs more pixels than the frame has.
PHOTO_OVERSAMPLING = 1.5


def _convert_polar(x: float, y: float, radius: float, degrees: float) -> tuple[float, float]:
    """Return the point at `radius` from (`x`, `y`), `degrees` clockwise from the top."""
    return x + radius * sin(radians(degrees)), y - radius * cos(radians(degrees))


environment = Environment(
    loader=PackageLoader("awning.posters"), autoescape=True, undefined=StrictUndefined
)
environment.globals.update(
    draw_text=draw_text, draw_column=draw_column, Paragraph=Paragraph, convert_polar=_convert_polar
)


def render_poster(content: PosterContent, pixel_width: int) -> Image.Image:
    width, height = SCENE_FORMATS[content.scene].view_box
    scale = pixel_width / width

    def encode_photo(photo: bytes, frame_size: float) -> str:
        max_side_pixels = round(frame_size * scale * PHOTO_OVERSAMPLING)
        return _encode_data_uri(decode_image(BytesIO(photo), max_side_pixels))

    context = {
        **vars(content),
        **vars(content.palette),
        "pictures": content.pictures,
        "width": width,
        "height": height,
        "encode_photo": encode_photo,
    }
    svg = environment.get_template("poster.jinja").render(
        context,
        parts=environment.get_template("parts.jinja").make_module(context),
        pixel_width=pixel_width,
        pixel_height=round(height * scale),
    )
    return Image.open(BytesIO(svg_to_bytes(svg, skip_system_fonts=True))).convert("RGB")


def render_preview(content: PosterContent) -> str:
    """Return a small JPEG as a data URI, which needs no storage."""
    return _encode_data_uri(render_poster(content, PREVIEW_WIDTH_PIXELS))


def _encode_data_uri(image: Image.Image) -> str:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return f"data:image/jpeg;base64,{b64encode(buffer.getvalue()).decode()}"
