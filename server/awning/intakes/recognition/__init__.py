"""Turns page images into note lines: `ocr`, then `rows`, `headers`, `columns` and `table`."""
