from flask import Flask


def register_console(app: Flask) -> None:
    """Serve the agents' console."""
