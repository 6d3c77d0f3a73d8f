from io import BytesIO
from random import Random

import cv2
import numpy as np
from PIL import Image

PHOTO_SIDE_PIXELS = 2200
TABLE_COLOR = (96, 72, 52)


def photograph_page(page: Image.Image, random: Random, quarter_turn_count: int = 0) -> bytes:
    """Return a JPEG of `page` on a table, with perspective, a shadow, defocus and sensor noise."""
    generator = np.random.default_rng(random.getrandbits(32))
    size = np.array(page.size) * PHOTO_SIDE_PIXELS // max(page.size)
    unit_corners = np.array([[0, 0], [1, 0], [1, 1], [0, 1]])
    corners = (0.12 + 0.76 * unit_corners) * size + generator.uniform(-0.09, 0.09, (4, 2)) * min(
        size
    )
    matrix = cv2.getPerspectiveTransform(
        (unit_corners * page.size).astype(np.float32), corners.astype(np.float32)
    )
    paper = np.asarray(page, np.float32) * 0.78 + 35
    photo = cv2.warpPerspective(paper, matrix, size.tolist(), borderValue=TABLE_COLOR)

    lighting = np.ones(photo.shape[:2], np.float32)
    shadow_center = (generator.random(2) * size).astype(int).tolist()
    cv2.circle(lighting, shadow_center, PHOTO_SIDE_PIXELS // 4, (random.uniform(0.4, 0.9),), -1)
    photo = photo * cv2.blur(lighting, (61, 61))[..., np.newaxis]
    photo = cv2.GaussianBlur(photo, (0, 0), random.uniform(0.6, 1.8))
    photo = np.rot90(photo + generator.normal(0, 5, photo.shape), quarter_turn_count)

    buffer = BytesIO()
    Image.fromarray(photo.clip(0, 255).astype(np.uint8)).save(buffer, "JPEG", quality=75)
    return buffer.getvalue()
