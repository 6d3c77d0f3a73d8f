"""Generates photos of delivery notes with known lines, for tests and benchmarks."""
