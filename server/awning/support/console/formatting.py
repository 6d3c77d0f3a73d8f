"""Template filters and the labels that templates share."""

import re
from datetime import datetime, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from babel.dates import format_datetime, format_timedelta

from awning.database import get_current_time
from awning.support.inbox import MAX_THREAD_COUNT
from awning.support.links import GUIDE_TITLES, SCREEN_TITLES

LOCALE = "en_US"

DETAIL_LABELS = {
    "app_version": "App version",
    "system": "System",
    "language": "Language",
    "register_number": "Register",
    "is_online": "Online",
    "minutes_since_sync": "Minutes since sync",
    "unsynced_count": "Waiting to sync",
    "rejected_count": "Refused changes",
    "receipt_printer": "Receipt printer",
    "label_printer": "Label printer",
    "scale": "Scale",
    "error_codes": "Recent errors",
}


def format_duration(duration: timedelta) -> str:
    return format_timedelta(duration, threshold=1, format="short", locale=LOCALE)


def format_age(time: datetime) -> str:
    age = get_current_time() - time
    return "now" if age < timedelta(minutes=1) else format_duration(age)


def format_local_time(time: datetime, time_zone: str, pattern: str = "h:mm a") -> str:
    return format_datetime(time, pattern, tzinfo=ZoneInfo(time_zone), locale=LOCALE)


def format_detail(value: Any) -> str:
    match value:
        case bool():
            return "Yes" if value else "No"
        case list():
            return ", ".join(value) or "None"
        case {"status": status, "settings": settings}:
            status_label = re.sub("([A-Z])", r" \1", status).capitalize()
            return f"{status_label} ({settings})" if settings else status_label
    return str(value)


TEMPLATE_FILTERS = {
    "duration": format_duration,
    "age": format_age,
    "local_time": format_local_time,
    "detail": format_detail,
}
TEMPLATE_GLOBALS = {
    "DETAIL_LABELS": DETAIL_LABELS,
    "GUIDE_TITLES": GUIDE_TITLES,
    "SCREEN_TITLES": SCREEN_TITLES,
    "MAX_THREAD_COUNT": MAX_THREAD_COUNT,
}
