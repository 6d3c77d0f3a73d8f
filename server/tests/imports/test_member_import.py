import pytest

MEMBER_LIST = "Customer name,Phone,Points balance,Balance\nMei Lin,(415) 555-0110,57,12.50"


@pytest.fixture
def import_birthdays(post_file):
    def run_import(*birthdays, **query):
        lines = [f"Mei;415555011{index};{text}" for index, text in enumerate(birthdays)]
        return post_file("\n".join(["Name;Phone;Birthday", *lines]), kind="members", **query).json

    return run_import


def test_second_import_adds_no_member_points_or_balance(owner, post_file):
    post_file(MEMBER_LIST, kind="members")

    post_file(MEMBER_LIST, kind="members")

    members = [(item["phone"], item["points"], item["balance"]) for item in owner.pull("members")]
    assert members == [("+14155550110", 57, 1250)]


@pytest.mark.parametrize(
    "text",
    [
        "1960-03-25",
        "1960/3/25",
        "25.03.1960",
        "3/25/60",
        "25 Mar 1960",
        "1960年3月25日",
        "19600325",
        "22000",
    ],
)
def test_date_spellings_give_one_birthday(import_birthdays, text):
    assert import_birthdays(text)["rows"][0]["birthday"] == "1960-03-25"


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [("01/02/1990", "ambiguous_date"), ("March 25", "not_a_date"), ("2190-01-01", "future_date")],
)
def test_unusable_birthday_names_the_cause(import_birthdays, text, expected_code):
    assert import_birthdays(text)["errors"][0]["code"] == expected_code


def test_other_dates_decide_an_ambiguous_one(import_birthdays):
    assert import_birthdays("01/02/1990", "25/03/1990")["rows"][0]["birthday"] == "1990-02-01"


def test_date_order_option_decides_an_ambiguous_date(import_birthdays):
    assert import_birthdays("01/02/1990", dateOrder="mdy")["rows"][0]["birthday"] == "1990-01-02"


def test_repeated_phone_names_the_first_row(post_file):
    report = post_file("Name,Phone\nMei,4155550110\nLin,+1 415 555 0110", kind="members").json

    assert report["errors"][0]["details"] == {"otherRow": 2}


def test_invalid_phone_names_its_column(post_file):
    error = post_file("Name,Mobile\nMei,123", kind="members").json["errors"][0]

    assert (error["column"], error["code"]) == ("Mobile", "invalid_phone")
