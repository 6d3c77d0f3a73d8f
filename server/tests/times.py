from datetime import timedelta

from awning.database import get_current_time


def get_past_time(**duration):
    return get_current_time() - timedelta(**duration)
