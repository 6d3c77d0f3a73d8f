from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any

from awning.auth.access import check_role
from awning.errors import ApiError
from awning.imports import members, product_rows
from awning.imports.plans import ImportPlan
from awning.imports.product_matching import match_rows
from awning.imports.products import plan_products
from awning.imports.sheets import Problem, Sheet, Upload
from awning.imports.tables import TitlePatterns
from awning.imports.transactions import commit_plan
from awning.members.schemas import MEMBERS
from awning.products.schemas import CATEGORIES, PRODUCTS
from awning.revisions import Collection
from awning.stores.context import OWNER_ROLES, STOCK_ROLES, OperationContext
from awning.stores.models import Role, Store
from awning.stores.service import get_store

MAX_REPORTED_ROWS = 5
MAX_REPORTED_PROBLEMS = 1000


@dataclass(frozen=True)
class Importer:
    roles: tuple[Role, ...]
    patterns: TitlePatterns
    required_fields: Sequence[str]
    build_plan: Callable[[OperationContext, Store, Sheet], ImportPlan]
    # A plan is stale once a record of one of these changes.
    collections: Sequence[Collection]


IMPORTERS = {
    "products": Importer(
        STOCK_ROLES,
        product_rows.TITLE_PATTERNS,
        product_rows.REQUIRED_FIELDS,
        plan_products,
        (PRODUCTS, CATEGORIES),
    ),
    "members": Importer(
        OWNER_ROLES,
        members.TITLE_PATTERNS,
        members.REQUIRED_FIELDS,
        members.plan_members,
        (MEMBERS,),
    ),
}


def preview_import(context: OperationContext, kind: str, upload: Upload) -> dict[str, Any]:
    importer = IMPORTERS[kind]
    check_role(context.role, importer.roles)
    sheet = Sheet(upload, importer.patterns)
    if _list_missing_fields(importer, sheet):
        return _build_report(importer, sheet, ImportPlan())
    plan = importer.build_plan(context, get_store(context.store_id), sheet)
    return _build_report(importer, sheet, plan)


def run_import(context: OperationContext, kind: str, upload: Upload) -> dict[str, Any]:
    """Save all the accepted rows in one transaction."""
    importer = IMPORTERS[kind]
    check_role(context.role, importer.roles)
    sheet = _read_complete_sheet(importer, upload)

    def build_plan() -> ImportPlan:
        # A second plan reports the same problems again.
        sheet.problems.clear()
        return importer.build_plan(context, get_store(context.store_id), sheet)

    plan = commit_plan(context.store_id, build_plan, importer.collections)
    return _build_report(importer, sheet, plan)


def preview_product_file(upload: Upload, currency_decimals: int) -> dict[str, Any]:
    """Return every row and problem of an import into an empty store."""
    sheet = _read_complete_sheet(IMPORTERS["products"], upload)
    matches = match_rows(sheet, product_rows.read_product_rows(sheet, currency_decimals), [])
    rows = [row for match in matches for row, _ in match.rows]
    return {"rows": rows, "errors": _sort_problems(sheet)}


def _read_complete_sheet(importer: Importer, upload: Upload) -> Sheet:
    sheet = Sheet(upload, importer.patterns)
    if missing_fields := _list_missing_fields(importer, sheet):
        message = f"no column holds fields={missing_fields}; titles={sheet.titles}"
        raise ApiError(422, "missing_columns", message)
    return sheet


def _list_missing_fields(importer: Importer, sheet: Sheet) -> list[str]:
    return [name for name in importer.required_fields if name not in sheet.columns]


def _sort_problems(sheet: Sheet) -> list[Problem]:
    return sorted(sheet.problems, key=lambda problem: (not problem.is_skipped, problem.row))


def _build_report(importer: Importer, sheet: Sheet, plan: ImportPlan) -> dict[str, Any]:
    fields_by_index = {index: name for name, index in sheet.columns.items()}
    return {
        "columns": [
            {
                "title": title,
                "sample": sheet.find_sample(index),
                "field": fields_by_index.get(index, ""),
            }
            for index, title in enumerate(sheet.titles)
        ],
        "available_fields": list(importer.patterns),
        "missing_fields": _list_missing_fields(importer, sheet),
        "rows": plan.rows[:MAX_REPORTED_ROWS],
        "errors": _sort_problems(sheet)[:MAX_REPORTED_PROBLEMS],
        "error_count": len(sheet.problems),
        "skipped_row_count": len({problem.row for problem in sheet.problems if problem.is_skipped}),
        "new_count": plan.new_count,
        "updated_count": plan.updated_count,
        "unchanged_count": plan.unchanged_count,
    }
