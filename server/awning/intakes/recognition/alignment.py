"""Searches for the perspective under which text lies on level lines.

An alignment `(slope, convergence)` maps `(x, y)` to the line `(y + slope x) / (1 + convergence x)`.
"""

from collections.abc import Callable
from itertools import product
from typing import Any

import numpy as np
from numpy.typing import NDArray

Array = NDArray[Any]
Alignment = tuple[float, float]

MAX_FORESHORTENING = 0.5
MAX_POINT_COUNT = 200


def align_ink(points: Array, box_indexes: Array, centers: Array, line_height: float) -> Alignment:
    """Return the alignment that gives the ink `points` of each box the sharpest row histogram."""
    offset_xs, offset_ys = (points - centers[box_indexes]).T / (line_height / 16)
    xs, ys = centers.T

    def measure_sharpness(slope: float, convergence: float) -> float:
        tilts = convergence * (ys + slope * xs) / (1 + convergence * xs) - slope
        positions = offset_ys - tilts[box_indexes] * offset_xs
        bins = np.floor(positions).astype(int)
        counts = np.bincount(bins - bins.min() + box_indexes * (np.ptp(bins) + 2))
        return float(np.square(counts[1:] + counts[:-1]).sum())

    return _search_alignment(measure_sharpness, xs, (0, 0), (0.15, 0.45))


def align_points(
    point_sets: list[Array], line_height: float, estimate: Alignment, ranges: Alignment
) -> Alignment:
    """Return the alignment near `estimate` that puts the most pairs of a set on a common line."""
    samples = np.array([points[:: len(points) // MAX_POINT_COUNT + 1] for points in point_sets])
    xs, ys = samples[:, :, 0], samples[:, :, 1]
    firsts, seconds = np.triu_indices(samples.shape[1], 1)

    def count_aligned_pairs(slope: float, convergence: float) -> float:
        scales = 1 + convergence * xs
        lines = (ys + slope * xs) / scales
        # Measuring in the photo's own scale keeps a candidate from winning by shrinking the page.
        distances = (lines[:, firsts] - lines[:, seconds]) * scales[:, firsts] / line_height
        pair_count = np.maximum(1 - np.square(4 * distances), 0).sum()
        return float(pair_count - abs(slope - estimate[0]) - abs(convergence - estimate[1]))

    return _search_alignment(count_aligned_pairs, xs, estimate, ranges)


def _search_alignment(
    measure_fit: Callable[[float, float], float], xs: Array, estimate: Alignment, ranges: Alignment
) -> Alignment:
    """Maximise `measure_fit` on ever finer grids."""
    max_convergence = MAX_FORESHORTENING / max(np.abs(xs).max(), 1)
    for extent in (1, 0.12, 0.02):
        steps = np.linspace(-extent, extent, 17 if extent == 1 else 11)
        convergences = np.clip(estimate[1] + steps * ranges[1], -max_convergence, max_convergence)
        candidates = product(estimate[0] + steps * ranges[0], convergences)
        estimate = max(candidates, key=lambda candidate: measure_fit(*candidate))
    return estimate
