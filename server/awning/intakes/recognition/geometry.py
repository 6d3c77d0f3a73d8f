"""Straightens a page from its text alone, so the paper's edges need not be in the photo."""

import cv2
import numpy as np

from awning.intakes.recognition.alignment import Array, align_ink, align_points

INK_THRESHOLD = 170
INK_SAMPLE_COUNT = 50_000
# The size of a straightened page, which bounds the detector's time and memory.
LINE_HEIGHT_PIXELS = 40
MAX_PAGE_PIXELS = 4_000_000


def remove_background(image: Array, kernel_width: int, kernel_height: int) -> Array:
    """Whiten each dark area that contains the kernel: a shadow, tinted paper or a table rule."""
    kernel = np.ones((kernel_height | 1, kernel_width | 1), np.uint8)
    return cv2.divide(image, cv2.morphologyEx(image, cv2.MORPH_CLOSE, kernel), scale=255)


def straighten_page(image: Array, quads: Array) -> tuple[Array, float]:
    """Return the text area with level rows and upright columns, and its line height in pixels.

    `quads` holds four corners for each detected text box. The result may be upside down.
    """
    angle, line_height = _measure_text(quads)
    corners = quads.reshape(-1, 2)
    radius = float(np.ptp(corners, axis=0).max()) / 2
    center_x, center_y = corners.mean(axis=0)
    cosine, sine = np.cos(angle), np.sin(angle)
    rotation = np.array([[cosine, sine, 0], [-sine, cosine, 0], [0, 0, radius]])
    matrix = rotation @ np.array([[1, 0, -center_x], [0, 1, -center_y], [0, 0, 1]])
    line_height /= radius

    points, box_indexes = _sample_ink(image, quads)
    centers = _transform_points(quads.mean(axis=1), matrix)
    # Deskewing each box's own ink first keeps a name from lining up with the next row's numbers.
    estimate = align_ink(_transform_points(points, matrix), box_indexes, centers, line_height)
    width, height = np.ptp(centers, axis=0) + line_height
    slope_range = 0.4 * line_height / width
    ranges = (slope_range, slope_range / (height / 2))
    slope, convergence = align_points([centers], line_height, estimate, ranges)
    matrix = np.array([[1, 0, 0], [slope, 1, 0], [convergence, 0, 1]]) @ matrix

    boxes = _transform_points(corners, matrix).reshape(-1, 4, 2)
    xs, middles = boxes[:, :, 0], boxes[:, :, 1].mean(axis=1)
    edges = [np.column_stack([middles, edge]) for edge in (xs.min(axis=1), xs.max(axis=1))]
    slope, convergence = align_points(edges, line_height, (0, 0), (0.3, 0.3))
    matrix = np.array([[1, slope, 0], [0, 1, 0], [0, convergence, 1]]) @ matrix
    return _warp_text_area(image, matrix, corners, line_height)


def _measure_text(quads: Array) -> tuple[float, float]:
    """Return the dominant text direction in radians, modulo pi, and the median line height."""
    sides = (quads[:, 1:3] - quads[:, 0:2]) @ np.array([1, 1j])
    short_sides, long_sides = np.take_along_axis(sides, np.abs(sides).argsort(axis=1), axis=1).T
    # Squaring doubles each angle, so opposite directions agree, and favours the long boxes.
    angle = np.angle(np.sum(long_sides**2)) / 2
    return float(angle), float(np.median(np.abs(short_sides)))


def _sample_ink(image: Array, quads: Array) -> tuple[Array, Array]:
    """Return points on the darkest pixels inside `quads`, and the index of each one's quad."""
    labels = np.full(image.shape, -1, np.int16)
    for index, quad in enumerate(quads):
        cv2.fillConvexPoly(labels, quad.astype(np.int32), (index,))
    is_text = labels >= 0
    pixels = np.argwhere(is_text & (image <= np.percentile(image[is_text], 15)))
    random = np.random.default_rng(0)
    rows, columns = random.choice(pixels, INK_SAMPLE_COUNT).T
    # Without jitter the pixel grid itself is the sharpest alignment.
    jitter = random.random((INK_SAMPLE_COUNT, 2))
    return np.column_stack([columns, rows]) + jitter, labels[rows, columns]


def _transform_points(points: Array, matrix: Array) -> Array:
    return np.asarray(cv2.perspectiveTransform(points[np.newaxis].astype(np.float64), matrix)[0])


def _warp_text_area(
    image: Array, matrix: Array, corners: Array, line_height: float
) -> tuple[Array, float]:
    points = _transform_points(corners, matrix)
    margins = np.array([3, 1]) * line_height
    left, top = points.min(axis=0) - margins
    width, height = np.ptp(points, axis=0) + 2 * margins
    scale = min(LINE_HEIGHT_PIXELS / line_height, np.sqrt(MAX_PAGE_PIXELS / (width * height)))
    placement = np.array([[scale, 0, -left * scale], [0, scale, -top * scale], [0, 0, 1]])
    size = (int(width * scale), int(height * scale))
    page = cv2.warpPerspective(
        image, placement @ matrix, size, flags=cv2.INTER_CUBIC, borderValue=(255,)
    )
    return page, float(line_height * scale)
