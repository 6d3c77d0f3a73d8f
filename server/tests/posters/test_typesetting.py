import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from awning.posters.fonts import load_typefaces
from awning.posters.line_breaking import fit_text, shorten_name

TYPEFACES = load_typefaces()


@settings(deadline=None, max_examples=60)
@given(
    text=st.text(min_size=1, max_size=200) | st.text("Wig 新鲜，·$1", min_size=1, max_size=200),
    typeface_name=st.sampled_from(list(TYPEFACES)),
    width=st.integers(150, 900),
    height=st.integers(22, 500),
)
def test_text_stays_inside_its_box(text, typeface_name, width, height):
    block = fit_text(text, TYPEFACES[typeface_name], 200, width, height)

    assert block.width <= width
    assert block.height <= height


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("恭喜发财，万事如意", ["恭喜发财", "万事如意"]),
        ("One for now and a spare", ["One for now", "and a spare"]),
    ],
)
def test_lines_break_evenly_between_phrases(text, expected):
    block = fit_text(text, TYPEFACES["body"], 50, 440, 200)

    assert [line.text for line in block.lines] == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [("Tea", "Tea"), ("W" * 200, "W" * 60 + "…"), ("茶" * 200, "茶" * 30 + "…")],
)
def test_long_name_is_shortened(name, expected):
    assert shorten_name(name) == expected
