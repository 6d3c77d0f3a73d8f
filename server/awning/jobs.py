from typing import Any

from celery import Celery, Task
from flask import Flask

from awning.logs import get_request_id

TASK_MODULES = [
    "awning.auth.tasks",
    "awning.images.tasks",
    "awning.intakes.tasks",
    "awning.payments.tasks",
    "awning.sync.tasks",
]

# Task name -> interval in seconds.
PERIODIC_TASKS = {
    "awning.auth.tasks.delete_expired_codes": 3600,
    "awning.auth.tasks.delete_expired_tokens": 3600,
    "awning.images.tasks.delete_unused_images": 24 * 3600,
    "awning.payments.tasks.flag_unclaimed_charges": 600,
    "awning.payments.tasks.settle_pending_charges": 5,
    "awning.payments.tasks.send_pending_refunds": 5,
    "awning.sync.tasks.delete_expired_records": 3600,
    "awning.sync.tasks.replay_deferred_operations": 3600,
}

WORKER_SETTINGS = {
    # With a worker for each queue, seconds of OCR never delay a sign-in code or a payment.
    "task_default_queue": "default",
    "task_queues": {name: {"routing_key": name} for name in ("default", "recognition")},
    "task_routes": {"awning.intakes.tasks.recognise_intake": {"queue": "recognition"}},
    "worker_prefetch_multiplier": 1,
    "task_time_limit": 1800,
}


def create_celery_app(app: Flask) -> Celery:
    """Build the Celery app whose tasks run inside the app context of `app`."""

    class AppContextTask(Task):  # type: ignore[misc]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

        def apply_async(self, *args: Any, **options: Any) -> Any:
            headers = {"request_id": get_request_id(), **(options.pop("headers", None) or {})}
            return super().apply_async(*args, headers=headers, **options)

    celery_app = Celery(app.name, task_cls=AppContextTask, include=TASK_MODULES)
    celery_app.config_from_object({**WORKER_SETTINGS, **app.config["CELERY"]})
    celery_app.conf.beat_schedule = {
        name: {"task": name, "schedule": interval, "options": {"expires": interval}}
        for name, interval in PERIODIC_TASKS.items()
    }
    celery_app.set_default()
    return celery_app
