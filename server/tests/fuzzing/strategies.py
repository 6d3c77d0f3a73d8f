"""`FUZZ_SCALE=20 FUZZ_SEED=2 pytest tests/fuzzing` runs longer, on other examples."""

import os

from hypothesis import HealthCheck, Phase, seed, settings
from hypothesis import strategies as st

FUZZ_SCALE = int(os.environ.get("FUZZ_SCALE", "1"))
FUZZ_SEED = int(os.environ.get("FUZZ_SEED", "1"))

EDGE_NUMBERS = [0, 1, -1, 0.001, 99_999, 2**31, 10**11, -(10**11), 10**30, 1e308]
EDGE_TEXTS = [
    *["", " ", "\x00", "\ud800", "ﷺ" * 200, "=1+1", "%_\\", "NaN", "1e999999999", "٣", "²"],
    *["0001-01-01", "9999-12-31", "1970-01-01T00:00:00Z", "0001-01-01T00:00:00+14:00"],
]
EDGE_VALUES = [*EDGE_NUMBERS, *EDGE_TEXTS, None, True, [], {}, [None], {"\x00\ud800": 1}]


def configure_fuzzing(example_count):
    """Examples share a store, so a failure need not repeat, and shrinking is off."""
    fuzz_settings = settings(
        max_examples=example_count * FUZZ_SCALE,
        deadline=None,
        database=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    return lambda test: seed(FUZZ_SEED)(fuzz_settings(test))


@st.composite
def mutate_json(draw, value):
    """Return `value` with one leaf replaced by an edge value, or with one list doubled."""
    if isinstance(value, dict) and value:
        key = draw(st.sampled_from(sorted(value)))
        return {**value, key: draw(mutate_json(value[key]))}
    if isinstance(value, list) and value:
        return value * 2 if draw(st.booleans()) else [draw(mutate_json(value[0])), *value[1:]]
    similar_values = EDGE_TEXTS if isinstance(value, str) else EDGE_NUMBERS
    return draw(st.sampled_from(similar_values) | st.sampled_from(EDGE_VALUES))


@st.composite
def mutate_bytes(draw, content):
    """Return `content` with a few bytes overwritten, and sometimes truncated."""
    mutated = bytearray(content)
    indexes = st.integers(0, len(content) - 1)
    for index, byte in draw(st.lists(st.tuples(indexes, st.integers(0, 255)), max_size=4)):
        mutated[index] = byte
    return bytes(mutated[: draw(st.none() | indexes)])


def combine_fields(generated, valid):
    """Generated ids match no record, so valid fields carry most examples past the lookups."""
    merged = {**generated, **valid}
    ids = {name: value for name, value in valid.items() if name.lower().endswith("id")}
    return st.sampled_from([generated, merged, {**valid, **generated, **ids}]) | mutate_json(merged)
