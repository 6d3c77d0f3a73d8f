"""Turns fixed-width text into the positioned words that OCR would return."""

import re

from awning.intakes.recognition.note import build_note
from awning.intakes.recognition.rows import Word
from awning.intakes.recognition.table import read_table


def lay_out_words(rows):
    return [
        Word(match.start() * 18, match.end() * 18, match[0], index * 44, 40, 1.0)
        for index, row in enumerate(rows)
        for match in re.finditer(r"\S+", row)
    ]


def read_note(*rows, currency_decimals=2):
    return build_note([read_table(lay_out_words(rows))], currency_decimals)
