from io import BytesIO

from PIL import Image


def build_image_file(size=(40, 30), image_format="PNG"):
    stream = BytesIO()
    Image.new("L", size).save(stream, image_format)
    return stream.getvalue()
