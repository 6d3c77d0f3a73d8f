"""Reads the words on a page with the models that ship inside RapidOCR's wheel."""

from collections.abc import Iterable, Iterator
from functools import cache
from itertools import accumulate, islice, pairwise
from threading import Lock
from typing import Any

import cv2
import numpy as np
from PIL import Image
from rapidocr import RapidOCR

from awning.intakes.recognition.alignment import Array
from awning.intakes.recognition.geometry import (
    INK_THRESHOLD,
    remove_background,
    straighten_page,
)
from awning.intakes.recognition.rows import Word

# Left, top, right, bottom.
Box = tuple[int, int, int, int]

THREAD_COUNT = 2
LAYOUT_DETECTION_PIXELS = 900_000
TEXT_DETECTION_PIXELS = 1_300_000
MIN_SIDE_PIXELS = 64
ORIENTATION_SAMPLE_COUNT = 6
MIN_SHARP_EDGE_RATIO = 0.33

# A call changes the engine's options, and one page at a time bounds the worker's memory.
_engine_lock = Lock()


def read_words(page: Image.Image) -> list[Word]:
    """Return the words on `page`, positioned as if it had been scanned upright."""
    if min(page.size) < MIN_SIDE_PIXELS:
        return []
    kernel_size = max(page.size) // 20
    image = remove_background(np.asarray(page.convert("L")), kernel_size, kernel_size)
    with _engine_lock:
        quads = _detect_quads(image, LAYOUT_DETECTION_PIXELS)
        if len(quads) < 2:
            return []
        image, line_height = straighten_page(image, quads)
        # A vertical table rule would be read as the digit 1.
        image = remove_background(image, 1, int(3 * line_height))
        boxes = _merge_boxes(map(_get_bounds, _detect_quads(image, TEXT_DETECTION_PIXELS)))
        if _is_upside_down(image, boxes):
            image = cv2.rotate(image, cv2.ROTATE_180)
            boxes = [_rotate_box(box, image) for box in boxes]
        words = [word for box in boxes for word in _read_box(image, box)]
        # A textured background has far more specks than a table has missed cells.
        for box in islice(_find_undetected_boxes(image, boxes, line_height), len(boxes)):
            words += [word for word in _read_box(image, box) if word.confidence > 0.8]
    return words


def is_blurred(page: Image.Image) -> bool:
    """Tell whether further smoothing leaves the strongest edges of `page` nearly unchanged."""
    image = _limit_pixels(np.asarray(page.convert("L")), LAYOUT_DETECTION_PIXELS)[0]
    original, smoothed = (
        np.percentile(cv2.morphologyEx(version, cv2.MORPH_GRADIENT, np.ones((3, 3))), 99.9)
        for version in (image, cv2.GaussianBlur(image, (0, 0), 2))
    )
    return bool(original > 8 and 1 - smoothed / original < MIN_SHARP_EDGE_RATIO)


@cache
def _load_engine() -> Any:
    return RapidOCR(
        params={
            "Global.log_level": "error",
            # The direction classifier turns a lone 6 into a 9.
            "Global.use_cls": False,
            "Global.use_preprocess_img": False,
            "Det.limit_side_len": MIN_SIDE_PIXELS,
            # The default pads each crop to 320 pixels, several times the width of most cells.
            "Rec.rec_img_shape": [3, 48, 64],
            "EngineConfig.onnxruntime.intra_op_num_threads": THREAD_COUNT,
        }
    )


def _limit_pixels(image: Array, max_pixels: int) -> tuple[Array, float]:
    scale = min(1.0, (max_pixels / image.size) ** 0.5)
    return cv2.resize(image, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA), scale


def _detect_quads(image: Array, max_pixels: int) -> Array:
    scaled_image, scale = _limit_pixels(image, max_pixels)
    quads = _load_engine()(scaled_image, use_det=True, use_rec=False).boxes
    return np.empty((0, 4, 2)) if quads is None else np.asarray(quads) / scale


def _get_bounds(quad: Array) -> Box:
    (left, top), (right, bottom) = quad.min(axis=0), quad.max(axis=0)
    return int(left), int(top), int(right), int(bottom)


def _merge_boxes(boxes: Iterable[Box]) -> list[Box]:
    """Join the overlapping boxes of a line, whose shared character would be read twice."""
    merged_boxes: list[Box] = []
    for left, top, right, bottom in sorted(boxes):
        for index, box in enumerate(merged_boxes):
            if left < box[2] and abs(top - box[1]) + abs(bottom - box[3]) < (bottom - top) / 2:
                bounds = min(top, box[1]), max(right, box[2]), max(bottom, box[3])
                merged_boxes[index] = (box[0], *bounds)
                break
        else:
            merged_boxes.append((left, top, right, bottom))
    return merged_boxes


def _rotate_box(box: Box, image: Array) -> Box:
    height, width = image.shape
    left, top, right, bottom = box
    return width - right, height - bottom, width - left, height - top


def _crop_box(image: Array, box: Box) -> Array:
    left, top, right, bottom = box
    return image[max(top, 0) : bottom + 1, max(left, 0) : right + 1]


def _recognise_crop(crop: Array) -> Any:
    return _load_engine()(crop, use_det=False, use_rec=True, return_word_box=True)


def _is_upside_down(image: Array, boxes: list[Box]) -> bool:
    """Compare how many confident characters the widest boxes give either way up."""

    def count_characters(crop: Array) -> float:
        result = _recognise_crop(crop)
        return float(len(result.txts[0]) * result.scores[0] ** 4)

    widest_boxes = sorted(boxes, key=lambda box: box[0] - box[2])[:ORIENTATION_SAMPLE_COUNT]
    crops = [_crop_box(image, box)[:, : 6 * (box[3] - box[1])] for box in widest_boxes]
    rotated_crops = [cv2.rotate(crop, cv2.ROTATE_180) for crop in crops]
    return sum(map(count_characters, rotated_crops)) > sum(map(count_characters, crops))


def _find_undetected_boxes(image: Array, boxes: list[Box], line_height: float) -> Iterator[Box]:
    """Yield the character-sized ink outside `boxes`: the detector misses isolated digits."""
    ink = (image < INK_THRESHOLD).astype(np.uint8)
    for box in boxes:
        _crop_box(ink, box)[:] = 0
    padding = int(line_height / 5) + 1
    joined_ink = cv2.dilate(ink, np.ones((1, 2 * padding + 1), np.uint8))
    for left, top, width, height, _ in cv2.connectedComponentsWithStats(joined_ink)[2][1:].tolist():
        if 0.35 * line_height < height < line_height and width < 3 * line_height:
            yield left, top - padding, left + width, top + height + padding


def _read_box(image: Array, box: Box) -> Iterator[Word]:
    """Yield the words in `box`, split at spaces and at wide gaps whose space was dropped."""
    left, top, right, bottom = box
    result = _recognise_crop(_crop_box(image, box))
    parts, details = result.txts[0].split(), result.word_results[0]
    if not parts:
        return
    text, height = "".join(parts), bottom - top
    step_width = (right - left) / details.line_txt_len
    centers = [left + (step + 0.5) * step_width for steps in details.word_cols for step in steps]
    confidences = [confidence for word in details.char_confs for confidence in word]
    radii = [height * (0.2 if character.isascii() else 0.38) for character in text]
    lefts, rights = np.subtract(centers, radii).tolist(), np.add(centers, radii).tolist()
    gap_indexes = [
        index for index in range(1, len(text)) if lefts[index] - rights[index - 1] > 0.5 * height
    ]
    for start, end in pairwise(sorted({0, *gap_indexes, *accumulate(map(len, parts))})):
        yield Word(
            left=lefts[start],
            right=rights[end - 1],
            text=text[start:end],
            middle=(top + bottom) / 2,
            height=height,
            confidence=min(confidences[start:end]),
        )
