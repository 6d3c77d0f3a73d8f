"""Levels the rows of a curled page, using the header's words as a known row."""

from dataclasses import replace

import numpy as np

from awning.intakes.recognition.rows import Word
from awning.intakes.recognition.vocabulary import HEADER_PATTERN, measure_coverage

MAX_CURL_SLOPE = 0.15


def deskew_by_header(words: list[Word]) -> list[Word]:
    candidates = [word for word in words if measure_coverage(HEADER_PATTERN, word.text) == 1]
    candidates.sort(key=lambda word: word.left)
    chains = (_follow_header(candidates[index:]) for index in range(len(candidates)))
    chain = max(chains, key=_score_chain, default=[])
    if not chain:
        return words
    centers = [(word.left + word.right) / 2 for word in chain]
    offsets = [word.middle - chain[0].middle for word in chain]
    word_offsets = np.interp([(word.left + word.right) / 2 for word in words], centers, offsets)
    return [
        replace(word, middle=word.middle - offset)
        for word, offset in zip(words, word_offsets.tolist(), strict=True)
    ]


def _score_chain(chain: list[Word]) -> tuple[int, float]:
    """Prefer the most words, then the least bending."""
    return len(chain), -float(np.abs(np.diff([word.middle for word in chain])).sum())


def _follow_header(candidates: list[Word]) -> list[Word]:
    chain = candidates[:1]
    for word in candidates[1:]:
        gap = word.left - chain[-1].right
        if gap > 0 and abs(word.middle - chain[-1].middle) < word.height / 2 + MAX_CURL_SLOPE * gap:
            chain.append(word)
    return chain
