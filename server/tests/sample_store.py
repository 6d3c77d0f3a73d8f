from functools import cached_property
from io import BytesIO
from unittest.mock import patch

from PIL import Image
from sqlalchemy import delete

from awning.auth.codes import issue_code
from awning.auth.models import SignInCode
from awning.auth.service import get_user
from awning.database import get_current_time
from awning.errors import ApiError
from awning.extensions import db
from awning.stores.models import Role
from dev.accounts import create_staff_member
from dev.intake_payloads import build_intake, build_intake_line
from dev.payloads import build_refund, generate_id
from tests.conftest import generate_phone
from tests.files import build_image_file
from tests.register_client import RegisterClient
from tests.times import get_past_time

PROMOTION_FIELDS = {
    "type": "spend_off",
    "params": {"thresholdAmount": 5000, "discountAmount": 500, "isRepeatable": False},
    "startsAt": "2027-01-01T00:00:00Z",
    "endsAt": "2027-02-01T00:00:00Z",
    "status": "active",
}


class SampleStore:
    """A store with one record of every kind, each created through the API on first use."""

    def __init__(self, owner):
        self.owner = owner
        # Every name and note of the store, so that a test can recognise a leak.
        self.label = generate_id()
        self.yesterday = str(get_past_time(days=1).date())
        self.period = {"firstDay": self.yesterday, "lastDay": str(get_current_time().date())}

    def create_all_records(self):
        for name, member in vars(SampleStore).items():
            if isinstance(member, cached_property):
                getattr(self, name)
        return self

    def issue_credentials(self, phone=None):
        """Return `phone`, by default the owner's, unlocked and with a new sign-in code."""
        with self.owner.app.app_context():
            phone = phone or get_user(self.owner.session).phone
            db.session.execute(delete(SignInCode).filter_by(phone=phone))
            issue_code(phone, "en")
        return {"phone": phone, "code": self.owner.app.extensions["mailer"].pop_code(phone)}

    @cached_property
    def cashier(self):
        return self._create_staff_member(Role.CASHIER)

    @cached_property
    def clerk(self):
        return self._create_staff_member(Role.CLERK)

    @cached_property
    def category(self):
        return self._save_record("category.save")

    @cached_property
    def product(self):
        fields = {"name": self.label, "cost": 600, "categoryId": self.category["id"]}
        return self.owner.create_product(stock=2, barcodes=["725272730706"], **fields)

    @cached_property
    def unsold_product(self):
        return self.owner.create_product(name=self.label)

    @property
    def variant_id(self):
        return self.product["variants"][0]["id"]

    @cached_property
    def supplier(self):
        return self._save_record("supplier.save")

    @cached_property
    def member(self):
        return self.owner.create_member(name=self.label)

    @cached_property
    def member_level(self):
        return self._save_record("memberLevel.save", minSpend=100_000, discountPct=5)

    @cached_property
    def top_up(self):
        return self.owner.top_up_member(self.member, 5000)

    @cached_property
    def promotion(self):
        return self._save_record("promotion.save", **PROMOTION_FIELDS)

    @cached_property
    def sale(self):
        return self.owner.sell_product(self.product, 3, memberId=self.member["id"])

    @cached_property
    def refund(self):
        return self.owner.apply("refund.create", build_refund(self.sale, 1, 1000))

    @cached_property
    def flag(self):
        author = self._create_staff_member(Role.CASHIER)
        self.owner.request("PATCH", f"/staff/{author.session.staff_id}", json={"role": "clerk"})
        author.apply("shift.open", {"openingFloat": 0})
        return self.owner.pull("flags")[0]

    @cached_property
    def charge(self):
        body = {"id": generate_id(), "amount": 500, "code": "130000000000000000"}
        return self._send_request("POST", "/payments/charges", json=body)

    @cached_property
    def image(self):
        return self._send_request("POST", "/images", data={"file": build_image_upload()})

    @cached_property
    def confirmed_intake(self):
        line = build_intake_line(self.product, 1, 600)
        return self.owner.apply("intake.confirm", build_intake([line]))

    @cached_property
    def failed_intake(self):
        with fail_recognition():
            data = {"files": build_image_upload()}
            return self._send_request("POST", "/intakes/recognise", data=data)

    @cached_property
    def purchase_item(self):
        item = {"id": self.variant_id, "supplierId": self.supplier["id"], "qty": 6}
        self._send_request("PATCH", "/purchase-items", json={"items": [item]})
        return item

    @cached_property
    def invitation(self):
        body = {"name": self.label, "phone": "+12025550104", "role": "cashier"}
        return self._send_request("POST", "/invitations", json=body)

    @cached_property
    def expense(self):
        body = {"spentOn": self.yesterday, "category": "rent", "amount": 900, "note": self.label}
        return self._send_request("PUT", f"/expenses/{generate_id()}", json=body)

    @cached_property
    def poster(self):
        with patch("awning.posters.service.render_poster", return_value=Image.new("RGB", (4, 3))):
            poster = self._send_request("POST", "/posters", json={"scene": "social_cover"})
        return self._send_request("POST", f"/posters/{poster['id']}/save")

    @cached_property
    def support_page(self):
        body = {"id": generate_id(), "text": self.label}
        return self._send_request("POST", "/support/messages", json=body)

    def _create_staff_member(self, role):
        with self.owner.app.app_context():
            session = create_staff_member(self.owner.store_id, generate_phone(), self.label, role)
        return RegisterClient(self.owner.app, session)

    def _save_record(self, type_name, **fields):
        return self.owner.apply(type_name, {"id": generate_id(), "name": self.label, **fields})

    def _send_request(self, method, path, **options):
        response = self.owner.request(method, path, **options)
        assert response.status_code < 300, response.json
        return response.json


def build_image_upload():
    return BytesIO(build_image_file()), "photo.png"


def fail_recognition():
    """Skip the OCR models, which take seconds to load."""
    error = ApiError(422, "recognition_failed", "recognition is disabled")
    return patch("awning.intakes.tasks.recognise_note", side_effect=error)
