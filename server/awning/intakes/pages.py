"""Decodes uploaded photos and PDF files into page images."""

from collections.abc import Iterable, Iterator
from contextlib import closing
from itertools import islice
from threading import Lock
from typing import IO

from PIL import Image
from pypdfium2 import PdfDocument, PdfiumError  # type: ignore[import-untyped]

from awning.errors import ApiError
from awning.images.service import decode_image
from awning.limits import MAX_IMAGE_BYTES

MAX_PAGE_COUNT = 5
PAGE_SIDE_PIXELS = 2600
PDF_SIGNATURE = b"%PDF-"

# PDFium is not thread-safe, even across documents.
_pdfium_lock = Lock()


def decode_pages(streams: Iterable[IO[bytes]]) -> list[Image.Image]:
    all_pages = (page for stream in streams for page in _decode_file(stream))
    pages = list(islice(all_pages, MAX_PAGE_COUNT + 1))
    if len(pages) > MAX_PAGE_COUNT:
        message = f"note exceeds max_page_count={MAX_PAGE_COUNT}"
        raise ApiError(413, "too_many_pages", message, {"maxPageCount": MAX_PAGE_COUNT})
    return pages


def _decode_file(stream: IO[bytes]) -> Iterator[Image.Image]:
    content = stream.read(MAX_IMAGE_BYTES + 1)
    if len(content) > MAX_IMAGE_BYTES:
        message = f"file exceeds max_bytes={MAX_IMAGE_BYTES}"
        raise ApiError(413, "body_too_large", message, {"maxMegabytes": MAX_IMAGE_BYTES // 2**20})
    if content.startswith(PDF_SIGNATURE):
        yield from _render_pdf(content)
    else:
        stream.seek(0)
        yield decode_image(stream, PAGE_SIDE_PIXELS)


def _render_pdf(content: bytes) -> list[Image.Image]:
    try:
        with _pdfium_lock, closing(PdfDocument(content)) as document:
            return [
                page.render(scale=PAGE_SIDE_PIXELS / max(page.get_size())).to_pil().convert("RGB")
                for page in islice(document, MAX_PAGE_COUNT + 1)
            ]
    except PdfiumError as error:
        raise ApiError(422, "invalid_pdf", f"file is not a readable PDF: {error}") from None
