from typing import Any

from celery import Celery, Task
from flask import Flask

TASK_MODULES = [
    "awning.auth.tasks",
    "awning.intakes.tasks",
    "awning.payments.tasks",
]

# Task name -> interval in seconds.
PERIODIC_TASKS = {
    "awning.auth.tasks.delete_expired_codes": 3600,
    "awning.payments.tasks.settle_pending_charges": 5,
    "awning.payments.tasks.send_pending_refunds": 5,
}


def create_celery_app(app: Flask) -> Celery:
    """Build the Celery app whose tasks run inside the app context of `app`."""

    class AppContextTask(Task):  # type: ignore[misc]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery_app = Celery(app.name, task_cls=AppContextTask, include=TASK_MODULES)
    celery_app.config_from_object(app.config["CELERY"])
    celery_app.conf.beat_schedule = {
        name: {"task": name, "schedule": interval, "options": {"expires": interval}}
        for name, interval in PERIODIC_TASKS.items()
    }
    celery_app.set_default()
    return celery_app
