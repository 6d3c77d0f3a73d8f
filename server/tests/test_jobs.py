import pytest
import time_machine
from sqlalchemy import update

from awning.auth.models import SessionToken, SignInCode
from awning.auth.tasks import delete_expired_codes, delete_expired_tokens
from awning.extensions import db
from awning.images.models import StoredImage
from awning.images.tasks import delete_unused_images
from awning.jobs import PERIODIC_TASKS
from tests.sample_store import SampleStore
from tests.support.clients import send_photo
from tests.times import get_past_time


def backdate_rows(register, time_column, days):
    statement = update(time_column.class_).filter_by(store_id=register.store_id)
    with register.app.app_context():
        db.session.execute(statement.values({time_column: get_past_time(days=days)}))
        db.session.commit()


def test_every_periodic_task_exists(app):
    celery_app = app.extensions["celery"]
    celery_app.loader.import_default_modules()

    assert set(PERIODIC_TASKS) - set(celery_app.tasks) == set()


def test_old_sign_in_code_is_deleted_with_its_phone_number(app, client, phone):
    with time_machine.travel(get_past_time(days=2)):
        client.post("/auth/request-code", json={"phone": phone})

    delete_expired_codes()

    with app.app_context():
        assert db.session.get(SignInCode, phone) is None


@pytest.mark.parametrize(("expired_days", "expected_count"), [(364, 1), (366, 0)])
def test_token_is_deleted_a_year_after_it_expires(owner, expired_days, expected_count):
    backdate_rows(owner, SessionToken.expires_at, expired_days)

    delete_expired_tokens()

    assert len(owner.list_rows(SessionToken)) == expected_count


@pytest.mark.parametrize(("age_days", "expected_status"), [(89, 200), (91, 404)])
def test_unused_image_is_deleted_after_90_days(owner, age_days, expected_status):
    image = SampleStore(owner).image
    backdate_rows(owner, StoredImage.created_at, age_days)

    delete_unused_images()

    assert owner.get(f"/images/{image['id']}").status_code == expected_status


def test_images_of_products_intakes_posters_and_messages_are_kept(owner):
    store = SampleStore(owner)
    expected_ids = {
        owner.create_product(imageId=store.image["id"])["imageId"],
        *store.failed_intake["imageIds"],
        store.poster["image"]["id"],
        send_photo(owner)["imageId"],
    }
    backdate_rows(owner, StoredImage.created_at, 91)

    delete_unused_images()

    assert {str(image.id) for image in owner.list_rows(StoredImage)} == expected_ids
