"""Runs the strategies and turns their proposals into promotions with copy and a poster."""

from dataclasses import replace
from datetime import date, datetime, time, timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import Date, cast, func, select

from awning.extensions import db
from awning.plans.candidates import load_candidates
from awning.plans.member_strategies import propose_birthday, propose_win_back
from awning.plans.proposals import HISTORY_DAYS, DailySales, PlanningInput, Proposal
from awning.plans.sales_strategies import propose_bundle, propose_quiet_day, propose_threshold
from awning.plans.stock_strategies import propose_clearance, propose_starter
from awning.posters.content import PosterOptions, build_content, build_copy
from awning.posters.localization import Localizer
from awning.posters.rendering import render_preview
from awning.posters.scenes import Scene
from awning.posters.subjects import load_subject, select_unexpired_promotions
from awning.promotions.models import Promotion, PromotionStatus, PromotionType
from awning.reports.periods import get_today
from awning.sales.models import Sale
from awning.stores.context import Payload
from awning.stores.models import Store
from awning.stores.service import get_store

MAX_PLAN_COUNT = 3
MIN_SALE_COUNT = 30
MIN_TRADING_DAYS = 7
# Each takes its products away from the later ones. The threshold stacks on line promotions, so it
# runs last and covers what the others leave.
HISTORY_STRATEGIES = (
    propose_clearance,
    propose_bundle,
    propose_win_back,
    propose_birthday,
    propose_quiet_day,
    propose_threshold,
)
STARTER_STRATEGIES = (propose_clearance, propose_starter)


def generate_plans(store_id: UUID, language: str) -> Payload:
    data = _load_planning_input(get_store(store_id))
    has_history = data.sale_count >= MIN_SALE_COUNT and len(data.daily_sales) >= MIN_TRADING_DAYS
    proposals = []
    for propose in HISTORY_STRATEGIES if has_history else STARTER_STRATEGIES:
        if proposal := propose(data):
            proposals.append(proposal)
            data = _exclude_products(data, {product.id for product in proposal.products})
    proposals.sort(key=lambda proposal: -proposal.priority)
    localizer = Localizer(data.store, language)
    return {
        "sale_count": data.sale_count,
        "history_days": HISTORY_DAYS,
        "has_history": has_history,
        "plans": [
            _build_plan(localizer, proposal, poster_variation=index)
            for index, proposal in enumerate(proposals[:MAX_PLAN_COUNT])
        ],
    }


def _get_day_start(store: Store, day: date) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(store.time_zone))


def _exclude_products(data: PlanningInput, product_ids: set[UUID]) -> PlanningInput:
    return replace(
        data, candidates=[item for item in data.candidates if item.id not in product_ids]
    )


def _load_planning_input(store: Store) -> PlanningInput:
    today = get_today(store)
    since = _get_day_start(store, today - timedelta(days=HISTORY_DAYS))
    sale_day = cast(func.timezone(store.time_zone, Sale.created_at), Date).label("sale_day")
    query = (
        select(sale_day, func.count(), func.sum(Sale.total))
        .where(Sale.store_id == store.id, Sale.created_at >= since)
        .group_by(sale_day)
        .order_by(sale_day)
    )
    rows = db.session.execute(query)
    daily_sales = [DailySales(day, sale_count, int(total)) for day, sale_count, total in rows]
    promotions = list(db.session.scalars(select_unexpired_promotions(store.id)))
    candidates = load_candidates(store, promotions, since)
    discounted_ids = {
        product_id
        for promotion in promotions
        if promotion.type != PromotionType.SPEND_OFF
        for product_id in promotion.product_ids
    }
    data = PlanningInput(store, today, since, daily_sales, promotions, candidates)
    return _exclude_products(data, discounted_ids)


def _build_plan(localizer: Localizer, proposal: Proposal, poster_variation: int) -> Payload:
    store = localizer.store
    weekday = localizer.format_day(proposal.first_day, "weekday")
    month = localizer.format_day(proposal.first_day, "month_name")
    texts = localizer.messages["plans"][proposal.kind]
    name, message = (text.format(weekday=weekday, month=month) for text in texts)
    # Never added to the session: the app saves it when the owner accepts the plan.
    promotion = Promotion(
        id=uuid4(),
        name=name,
        type=proposal.type,
        params=proposal.params or {"discountPct": proposal.discount_pct},
        product_ids=[] if proposal.is_storewide else [item.id for item in proposal.products],
        starts_at=_get_day_start(store, proposal.first_day),
        ends_at=_get_day_start(store, proposal.first_day + timedelta(days=proposal.day_count)),
        is_daily=False,
        status=PromotionStatus.DRAFT,
        ai_generated=True,
    )
    subject = load_subject(store, Scene.CAMPAIGN, promotion=promotion)
    content = build_content(localizer, PosterOptions(Scene.CAMPAIGN, poster_variation), subject)
    return {
        "kind": proposal.kind,
        "promotion": promotion,
        "evidence": proposal.evidence,
        "extra_sales_pct": proposal.calculate_extra_sales_pct(),
        "is_below_cost": proposal.is_below_cost,
        "copy": build_copy(localizer, content, message),
        "incomplete_texts": content.incomplete_texts,
        "poster_variation": poster_variation,
        "preview_uri": render_preview(content),
    }
