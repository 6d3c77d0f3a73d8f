"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "catalog_items",
        sa.Column("gtin", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("brand", sa.Text(), nullable=False),
        sa.Column("spec", sa.Text(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("gtin", name=op.f("pk_catalog_items")),
    )
    op.create_table(
        "catalog_prices",
        sa.Column("gtin", sa.BigInteger(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("ref_price", sa.BigInteger(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("gtin", "currency", name=op.f("pk_catalog_prices")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("phone", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "stores",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("is_set_up", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("first_sale_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("opened_on", sa.Date(), nullable=True),
        sa.Column("monthly_fixed_cost", sa.BigInteger(), nullable=False),
        sa.Column("initial_investment", sa.BigInteger(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("currency_decimals", sa.Integer(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("receipt_header", sa.Text(), nullable=False),
        sa.Column("receipt_footer", sa.Text(), nullable=False),
        sa.Column("fee_rate", sa.Numeric(precision=12, scale=6), nullable=False),
        sa.Column("is_tax_included", sa.Boolean(), nullable=False),
        sa.Column("cash_rounding_increment", sa.BigInteger(), nullable=False),
        sa.Column("cashier_discount_limit_pct", sa.Numeric(precision=12, scale=6), nullable=False),
        sa.Column("points_per_currency_unit", sa.Numeric(precision=12, scale=6), nullable=False),
        sa.Column("is_redemption_enabled", sa.Boolean(), nullable=False),
        sa.Column("redemption_points_per_currency_unit", sa.Integer(), nullable=False),
        sa.Column("top_up_rules", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("slow_moving_days", sa.Integer(), nullable=False),
        sa.Column("lead_days", sa.Integer(), nullable=False),
        sa.Column("cover_days", sa.Integer(), nullable=False),
        sa.Column("scale_label_layout", sa.Text(), nullable=True),
        sa.Column("field_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stores")),
    )
    op.create_table(
        "support_agents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("is_enabled", sa.Boolean(), nullable=False),
        sa.Column("session_key", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_agents")),
        sa.UniqueConstraint("email", name=op.f("uq_support_agents_email")),
        sa.UniqueConstraint("session_key", name=op.f("uq_support_agents_session_key")),
    )
    op.create_table(
        "support_saved_replies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_saved_replies")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_table(
        "balance_txns",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "opening",
                "topup",
                "bonus",
                "spend",
                "refund",
                "void",
                "payout",
                "reversal",
                name="balancekind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("bonus_amount", sa.BigInteger(), nullable=False),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_balance_txns_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_balance_txns")),
    )
    op.create_index(
        op.f("ix_balance_txns_store_id_member_id_occurred_at"),
        "balance_txns",
        ["store_id", "member_id", "occurred_at"],
        unique=False,
    )
    op.create_table(
        "cash_movements",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "sale",
                "refund",
                "void",
                "top_up",
                "member_payout",
                "paid_in",
                "paid_out",
                name="cashkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_cash_movements_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_cash_movements")),
    )
    op.create_index(
        op.f("ix_cash_movements_store_id_shift_id"),
        "cash_movements",
        ["store_id", "shift_id"],
        unique=False,
    )
    op.create_table(
        "categories",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("icon", sa.Text(), nullable=False),
        sa.Column("color", sa.Text(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("field_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_categories_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_categories")),
    )
    op.create_table(
        "charge_refunds",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("charge_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_charge_refunds_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_charge_refunds")),
    )
    op.create_index(
        op.f("ix_charge_refunds_store_id"),
        "charge_refunds",
        ["store_id"],
        unique=False,
        postgresql_where=sa.text("completed_at IS NULL"),
    )
    op.create_table(
        "charges",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "paid", "failed", name="chargestatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("provider_ref", sa.Text(), nullable=True),
        sa.Column("is_reversal_requested", sa.Boolean(), nullable=False),
        sa.Column("claimed_by_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_charges_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_charges")),
    )
    op.create_index(
        op.f("ix_charges_store_id"),
        "charges",
        ["store_id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "expenses",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "rent",
                "wages",
                "utilities",
                "supplies",
                "transport",
                "marketing",
                "repairs",
                "stock",
                "other",
                name="expensecategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("spent_on", sa.Date(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("is_fixed_cost", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_expenses_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_expenses")),
    )
    op.create_index(
        op.f("ix_expenses_store_id_spent_on"), "expenses", ["store_id", "spent_on"], unique=False
    )
    op.create_table(
        "flags",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_dismissed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_flags_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_flags")),
    )
    op.create_table(
        "images",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_images_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_images")),
    )
    op.create_table(
        "intakes",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "recognising",
                "review",
                "confirmed",
                "failed",
                name="intakestatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("total", sa.BigInteger(), nullable=True),
        sa.Column("image_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("unread_page_numbers", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("recognition_deadline", sa.DateTime(timezone=True), nullable=True),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_intakes_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_intakes")),
    )
    op.create_index(
        op.f("ix_intakes_store_id_created_at"), "intakes", ["store_id", "created_at"], unique=False
    )
    op.create_table(
        "invitations",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("owner", "cashier", "clerk", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_invitations_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_invitations")),
        sa.UniqueConstraint("phone", "store_id", name=op.f("uq_invitations_phone_store_id")),
    )
    op.create_table(
        "member_levels",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("min_spend", sa.BigInteger(), nullable=False),
        sa.Column("discount_pct", sa.Numeric(precision=12, scale=6), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("field_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_member_levels_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_member_levels")),
    )
    op.create_table(
        "members",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("birthday", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("merged_into_id", sa.Uuid(), nullable=True),
        sa.Column("points", sa.BigInteger(), nullable=False),
        sa.Column("lifetime_spend", sa.BigInteger(), nullable=False),
        sa.Column("paid_balance", sa.BigInteger(), nullable=False),
        sa.Column("bonus_balance", sa.BigInteger(), nullable=False),
        sa.Column("field_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_members_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_members")),
        sa.UniqueConstraint("store_id", "phone", name=op.f("uq_members_store_id_phone")),
    )
    op.create_table(
        "operation_results",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("payload_hash", sa.Text(), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum("applied", "rejected", "failed", name="outcome", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("error", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("replay_data", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"],
            ["stores.id"],
            name=op.f("fk_operation_results_store_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_operation_results")),
    )
    op.create_index(
        op.f("ix_operation_results_store_id"),
        "operation_results",
        ["store_id"],
        unique=False,
        postgresql_where=sa.text("outcome = 'failed'"),
    )
    op.create_table(
        "points_txns",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "opening", "sale", "refund", "void", name="pointskind", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("points", sa.BigInteger(), nullable=False),
        sa.Column("spend_amount", sa.BigInteger(), nullable=False),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_points_txns_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_points_txns")),
    )
    op.create_index(
        op.f("ix_points_txns_store_id_member_id_occurred_at"),
        "points_txns",
        ["store_id", "member_id", "occurred_at"],
        unique=False,
    )
    op.create_table(
        "product_aliases",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=True),
        sa.Column("wording", sa.Text(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("factor", sa.Integer(), nullable=False),
        sa.Column("note_unit", sa.Text(), nullable=True),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"],
            ["stores.id"],
            name=op.f("fk_product_aliases_store_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_product_aliases")),
    )
    op.create_index(
        op.f("ix_product_aliases_store_id_wording"),
        "product_aliases",
        ["store_id", "wording"],
        unique=False,
    )
    op.create_table(
        "products",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_initials", sa.Text(), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=True),
        sa.Column("main_unit", sa.Text(), nullable=False),
        sa.Column("price", sa.BigInteger(), nullable=False),
        sa.Column("cost", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column("weighed", sa.Boolean(), nullable=False),
        sa.Column("catalog_ref", sa.Text(), nullable=True),
        sa.Column("tax_rate", sa.Numeric(precision=12, scale=6), nullable=False),
        sa.Column("scale_item_code", sa.Text(), nullable=True),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("is_favorite", sa.Boolean(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("merged_into_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_products_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_products")),
    )
    op.create_table(
        "promotions",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "timed_discount",
                "spend_off",
                "nth_item",
                "buy_x_get_y",
                "multi_buy",
                name="promotiontype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("params", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("product_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum("draft", "active", name="promotionstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("ai_generated", sa.Boolean(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("field_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_promotions_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_promotions")),
    )
    op.create_table(
        "purchase_items",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=True),
        sa.Column("qty", sa.Numeric(precision=20, scale=3), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_purchase_items_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_purchase_items")),
    )
    op.create_table(
        "registers",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("last_synced_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_registers_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_registers")),
    )
    op.create_table(
        "revision_counters",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("epoch", sa.Uuid(), nullable=False),
        sa.Column("restored_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["store_id"],
            ["stores.id"],
            name=op.f("fk_revision_counters_store_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("store_id", name=op.f("pk_revision_counters")),
    )
    op.create_table(
        "sales",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("register_id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("cashier_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "completed",
                "partially_refunded",
                "refunded",
                name="salestatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("subtotal", sa.BigInteger(), nullable=False),
        sa.Column("discount", sa.BigInteger(), nullable=False),
        sa.Column("savings", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("tax", sa.BigInteger(), nullable=False),
        sa.Column("is_tax_included", sa.Boolean(), nullable=False),
        sa.Column("total", sa.BigInteger(), nullable=False),
        sa.Column("cash_rounding", sa.BigInteger(), nullable=False),
        sa.Column("change", sa.BigInteger(), nullable=False),
        sa.Column("fee", sa.BigInteger(), nullable=False),
        sa.Column("points_earned", sa.BigInteger(), nullable=False),
        sa.Column("points_redeemed", sa.BigInteger(), nullable=False),
        sa.Column("approved_by", sa.Uuid(), nullable=True),
        sa.Column("exchange_refund_id", sa.Uuid(), nullable=True),
        sa.Column("refunded_cash_rounding", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_sales_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_sales")),
    )
    op.create_index(
        op.f("ix_sales_store_id_created_at"), "sales", ["store_id", "created_at"], unique=False
    )
    op.create_index(
        op.f("ix_sales_store_id_member_id_created_at"),
        "sales",
        ["store_id", "member_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "session_tokens",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("register_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_session_tokens_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_session_tokens")),
    )
    op.create_index(
        op.f("ix_session_tokens_store_id_register_id"),
        "session_tokens",
        ["store_id", "register_id"],
        unique=False,
    )
    op.create_table(
        "shifts",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("register_id", sa.Uuid(), nullable=False),
        sa.Column("opened_by", sa.Uuid(), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("opening_float", sa.BigInteger(), nullable=False),
        sa.Column("cash_totals", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("cash_entries", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_by", sa.Uuid(), nullable=True),
        sa.Column("counted_cash", sa.BigInteger(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("sales_summary", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_shifts_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_shifts")),
    )
    op.create_index(
        op.f("ix_shifts_store_id_register_id"),
        "shifts",
        ["store_id", "register_id"],
        unique=True,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_index(
        op.f("ix_shifts_store_id_register_id_closed_at"),
        "shifts",
        ["store_id", "register_id", "closed_at"],
        unique=False,
    )
    op.create_table(
        "staff_members",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("owner", "cashier", "clerk", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("has_held_sales_role", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_staff_members_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_staff_members")),
        sa.UniqueConstraint("store_id", "user_id", name=op.f("uq_staff_members_store_id_user_id")),
    )
    op.create_index(op.f("ix_staff_members_user_id"), "staff_members", ["user_id"], unique=False)
    op.create_table(
        "stock_levels",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Numeric(precision=20, scale=3), nullable=False),
        sa.Column("first_stocked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_counted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_sold_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_stock_levels_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_stock_levels")),
    )
    op.create_table(
        "stock_moves",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("variant_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Numeric(precision=20, scale=3), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "sale",
                "refund",
                "intake",
                "adjust",
                "void",
                name="movereason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("unit_cost", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column("adjustment_reason", sa.Text(), nullable=True),
        sa.Column("counted_qty", sa.Numeric(precision=20, scale=3), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_stock_moves_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_stock_moves")),
    )
    op.create_index(
        op.f("ix_stock_moves_store_id_occurred_at"),
        "stock_moves",
        ["store_id", "occurred_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stock_moves_store_id_reason_occurred_at"),
        "stock_moves",
        ["store_id", "reason", "occurred_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stock_moves_store_id_variant_id_occurred_at"),
        "stock_moves",
        ["store_id", "variant_id", "occurred_at"],
        unique=False,
    )
    op.create_table(
        "suppliers",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("field_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_suppliers_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_suppliers")),
    )
    op.create_table(
        "support_threads",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open", "waiting", "resolved", name="threadstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("preview", sa.Text(), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("first_reply_duration", sa.Interval(), nullable=True),
        sa.Column("rating", sa.Integer(), nullable=True),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("staff_read_sequence", sa.Integer(), nullable=False),
        sa.Column("agent_read_sequence", sa.Integer(), nullable=False),
        sa.Column("agent_read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("staff_typed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("checklist", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("device_details", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("device_details_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["support_agents.id"], name=op.f("fk_support_threads_assignee_id")
        ),
        sa.ForeignKeyConstraint(
            ["store_id"],
            ["stores.id"],
            name=op.f("fk_support_threads_store_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_support_threads")),
    )
    op.create_index(
        op.f("ix_support_threads_status_status_changed_at"),
        "support_threads",
        ["status", "status_changed_at"],
        unique=False,
    )
    op.create_table(
        "sync_records",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("collection", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("body", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_sync_records_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint(
            "store_id", "collection", "record_id", name=op.f("pk_sync_records")
        ),
    )
    op.create_index(
        op.f("ix_sync_records_store_id_revision"),
        "sync_records",
        ["store_id", "revision"],
        unique=False,
    )
    op.create_table(
        "top_ups",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("bonus", sa.BigInteger(), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "cash",
                "code",
                "card",
                "balance",
                name="paymentmethod",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("charge_id", sa.Uuid(), nullable=True),
        sa.Column("fee", sa.BigInteger(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reversed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_top_ups_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_top_ups")),
    )
    op.create_index(
        op.f("ix_top_ups_store_id_created_at"), "top_ups", ["store_id", "created_at"], unique=False
    )
    op.create_table(
        "barcode_keys",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("variant_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["store_id", "product_id"],
            ["products.store_id", "products.id"],
            name=op.f("fk_barcode_keys_store_id_product_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_barcode_keys_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "key", name=op.f("pk_barcode_keys")),
    )
    op.create_index(
        op.f("ix_barcode_keys_store_id_product_id"),
        "barcode_keys",
        ["store_id", "product_id"],
        unique=False,
    )
    op.create_table(
        "payments",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sale_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "cash",
                "code",
                "card",
                "balance",
                name="paymentmethod",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("bonus_amount", sa.BigInteger(), nullable=False),
        sa.Column("charge_id", sa.Uuid(), nullable=True),
        sa.Column("provider_ref", sa.Text(), nullable=True),
        sa.Column("source_payment_id", sa.Uuid(), nullable=True),
        sa.Column("refunded_amount", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id", "sale_id"],
            ["sales.store_id", "sales.id"],
            name=op.f("fk_payments_store_id_sale_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_payments_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_payments")),
    )
    op.create_index(
        op.f("ix_payments_store_id_sale_id"), "payments", ["store_id", "sale_id"], unique=False
    )
    op.create_table(
        "posters",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "scene",
            sa.Enum(
                "campaign",
                "holiday",
                "product_intro",
                "daily_card",
                "sale_showcase",
                "social_page",
                "social_cover",
                name="scene",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("image_id", sa.Uuid(), nullable=False),
        sa.Column("headline", sa.Text(), nullable=False),
        sa.Column("copy", sa.Text(), nullable=False),
        sa.Column("promo_id", sa.Uuid(), nullable=True),
        sa.Column("has_missing_characters", sa.Boolean(), nullable=False),
        sa.Column("is_saved", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id", "image_id"],
            ["images.store_id", "images.id"],
            name=op.f("fk_posters_store_id_image_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_posters_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_posters")),
    )
    op.create_index(
        op.f("ix_posters_store_id_image_id"), "posters", ["store_id", "image_id"], unique=False
    )
    op.create_table(
        "refunds",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sale_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("cash_rounding", sa.BigInteger(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("active", "voided", name="refundstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("voided_by", sa.Uuid(), nullable=True),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("exchange_sale_id", sa.Uuid(), nullable=True),
        sa.Column("points_reversed", sa.BigInteger(), nullable=False),
        sa.Column("points_returned", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id", "sale_id"],
            ["sales.store_id", "sales.id"],
            name=op.f("fk_refunds_store_id_sale_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_refunds_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_refunds")),
    )
    op.create_index(
        op.f("ix_refunds_store_id_created_at"), "refunds", ["store_id", "created_at"], unique=False
    )
    op.create_index(
        op.f("ix_refunds_store_id_sale_id"), "refunds", ["store_id", "sale_id"], unique=False
    )
    op.create_table(
        "sale_lines",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sale_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("variant_id", sa.Uuid(), nullable=True),
        sa.Column("product_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("qty", sa.Numeric(precision=20, scale=3), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("factor", sa.Integer(), nullable=False),
        sa.Column("weighed", sa.Boolean(), nullable=False),
        sa.Column("list_price", sa.BigInteger(), nullable=False),
        sa.Column("unit_price", sa.BigInteger(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("promo_id", sa.Uuid(), nullable=True),
        sa.Column("line_discount", sa.BigInteger(), nullable=False),
        sa.Column("net_amount", sa.BigInteger(), nullable=False),
        sa.Column("tax_rate", sa.Numeric(precision=12, scale=6), nullable=False),
        sa.Column("tax_amount", sa.BigInteger(), nullable=False),
        sa.Column("cost_at_sale", sa.Numeric(precision=20, scale=4), nullable=True),
        sa.Column("refunded_qty", sa.Numeric(precision=20, scale=3), nullable=False),
        sa.Column("refunded_amount", sa.BigInteger(), nullable=False),
        sa.Column("restocked_qty", sa.Numeric(precision=20, scale=3), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id", "sale_id"],
            ["sales.store_id", "sales.id"],
            name=op.f("fk_sale_lines_store_id_sale_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_sale_lines_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_sale_lines")),
    )
    op.create_index(
        op.f("ix_sale_lines_store_id_created_at"),
        "sale_lines",
        ["store_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sale_lines_store_id_product_id"),
        "sale_lines",
        ["store_id", "product_id"],
        unique=False,
        postgresql_where=sa.text("cost_at_sale IS NULL"),
    )
    op.create_index(
        op.f("ix_sale_lines_store_id_sale_id"), "sale_lines", ["store_id", "sale_id"], unique=False
    )
    op.create_table(
        "support_messages",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "question",
                "reply",
                "resolution",
                "rating",
                name="messagekind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("device_details", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("guide_id", sa.Text(), nullable=True),
        sa.Column("screen_id", sa.Text(), nullable=True),
        sa.Column("rating", sa.Integer(), nullable=True),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("agent_name", sa.Text(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id", "thread_id"],
            ["support_threads.store_id", "support_threads.id"],
            name=op.f("fk_support_messages_store_id_thread_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["store_id"],
            ["stores.id"],
            name=op.f("fk_support_messages_store_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_support_messages")),
        sa.UniqueConstraint(
            "store_id",
            "thread_id",
            "sequence",
            name=op.f("uq_support_messages_store_id_thread_id_sequence"),
        ),
    )
    op.create_index(
        op.f("ix_support_messages_store_id_thread_id"),
        "support_messages",
        ["store_id", "thread_id"],
        unique=False,
    )
    op.create_table(
        "support_notes",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("agent_name", sa.Text(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id", "thread_id"],
            ["support_threads.store_id", "support_threads.id"],
            name=op.f("fk_support_notes_store_id_thread_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_support_notes_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_support_notes")),
    )
    op.create_index(
        op.f("ix_support_notes_store_id_thread_id"),
        "support_notes",
        ["store_id", "thread_id"],
        unique=False,
    )
    op.create_table(
        "unit_conversions",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("secondary_unit", sa.Text(), nullable=False),
        sa.Column("factor", sa.Integer(), nullable=False),
        sa.Column("barcode", sa.Text(), nullable=True),
        sa.Column("price", sa.BigInteger(), nullable=True),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("field_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id", "product_id"],
            ["products.store_id", "products.id"],
            name=op.f("fk_unit_conversions_store_id_product_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["store_id"],
            ["stores.id"],
            name=op.f("fk_unit_conversions_store_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_unit_conversions")),
    )
    op.create_index(
        op.f("ix_unit_conversions_store_id_product_id"),
        "unit_conversions",
        ["store_id", "product_id"],
        unique=False,
    )
    op.create_table(
        "variants",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("attrs", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("barcodes", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("price", sa.BigInteger(), nullable=True),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("merged_into_id", sa.Uuid(), nullable=True),
        sa.Column("field_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id", "product_id"],
            ["products.store_id", "products.id"],
            name=op.f("fk_variants_store_id_product_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_variants_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_variants")),
    )
    op.create_index(
        op.f("ix_variants_store_id_product_id"),
        "variants",
        ["store_id", "product_id"],
        unique=False,
    )
    op.create_table(
        "refund_lines",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("refund_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("sale_line_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Numeric(precision=20, scale=3), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("tax_amount", sa.BigInteger(), nullable=False),
        sa.Column("is_restocked", sa.Boolean(), nullable=False),
        sa.Column("restocked_qty", sa.Numeric(precision=20, scale=3), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id", "refund_id"],
            ["refunds.store_id", "refunds.id"],
            name=op.f("fk_refund_lines_store_id_refund_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_refund_lines_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_refund_lines")),
    )
    op.create_index(
        op.f("ix_refund_lines_store_id_refund_id"),
        "refund_lines",
        ["store_id", "refund_id"],
        unique=False,
    )
    op.create_table(
        "refund_payments",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("refund_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "cash",
                "code",
                "card",
                "balance",
                name="paymentmethod",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("credited_amount", sa.BigInteger(), nullable=False),
        sa.Column("bonus_amount", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id", "refund_id"],
            ["refunds.store_id", "refunds.id"],
            name=op.f("fk_refund_payments_store_id_refund_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["store_id"],
            ["stores.id"],
            name=op.f("fk_refund_payments_store_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_refund_payments")),
    )
    op.create_index(
        op.f("ix_refund_payments_store_id_refund_id"),
        "refund_payments",
        ["store_id", "refund_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_refund_payments_store_id_refund_id"), table_name="refund_payments")
    op.drop_table("refund_payments")
    op.drop_index(op.f("ix_refund_lines_store_id_refund_id"), table_name="refund_lines")
    op.drop_table("refund_lines")
    op.drop_index(op.f("ix_variants_store_id_product_id"), table_name="variants")
    op.drop_table("variants")
    op.drop_index(op.f("ix_unit_conversions_store_id_product_id"), table_name="unit_conversions")
    op.drop_table("unit_conversions")
    op.drop_index(op.f("ix_support_notes_store_id_thread_id"), table_name="support_notes")
    op.drop_table("support_notes")
    op.drop_index(op.f("ix_support_messages_store_id_thread_id"), table_name="support_messages")
    op.drop_table("support_messages")
    op.drop_index(op.f("ix_sale_lines_store_id_sale_id"), table_name="sale_lines")
    op.drop_index(
        op.f("ix_sale_lines_store_id_product_id"),
        table_name="sale_lines",
        postgresql_where=sa.text("cost_at_sale IS NULL"),
    )
    op.drop_index(op.f("ix_sale_lines_store_id_created_at"), table_name="sale_lines")
    op.drop_table("sale_lines")
    op.drop_index(op.f("ix_refunds_store_id_sale_id"), table_name="refunds")
    op.drop_index(op.f("ix_refunds_store_id_created_at"), table_name="refunds")
    op.drop_table("refunds")
    op.drop_index(op.f("ix_posters_store_id_image_id"), table_name="posters")
    op.drop_table("posters")
    op.drop_index(op.f("ix_payments_store_id_sale_id"), table_name="payments")
    op.drop_table("payments")
    op.drop_index(op.f("ix_barcode_keys_store_id_product_id"), table_name="barcode_keys")
    op.drop_table("barcode_keys")
    op.drop_index(op.f("ix_top_ups_store_id_created_at"), table_name="top_ups")
    op.drop_table("top_ups")
    op.drop_index(op.f("ix_sync_records_store_id_revision"), table_name="sync_records")
    op.drop_table("sync_records")
    op.drop_index(op.f("ix_support_threads_status_status_changed_at"), table_name="support_threads")
    op.drop_table("support_threads")
    op.drop_table("suppliers")
    op.drop_index(op.f("ix_stock_moves_store_id_variant_id_occurred_at"), table_name="stock_moves")
    op.drop_index(op.f("ix_stock_moves_store_id_reason_occurred_at"), table_name="stock_moves")
    op.drop_index(op.f("ix_stock_moves_store_id_occurred_at"), table_name="stock_moves")
    op.drop_table("stock_moves")
    op.drop_table("stock_levels")
    op.drop_index(op.f("ix_staff_members_user_id"), table_name="staff_members")
    op.drop_table("staff_members")
    op.drop_index(op.f("ix_shifts_store_id_register_id_closed_at"), table_name="shifts")
    op.drop_index(
        op.f("ix_shifts_store_id_register_id"),
        table_name="shifts",
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.drop_table("shifts")
    op.drop_index(op.f("ix_session_tokens_store_id_register_id"), table_name="session_tokens")
    op.drop_table("session_tokens")
    op.drop_index(op.f("ix_sales_store_id_member_id_created_at"), table_name="sales")
    op.drop_index(op.f("ix_sales_store_id_created_at"), table_name="sales")
    op.drop_table("sales")
    op.drop_table("revision_counters")
    op.drop_table("registers")
    op.drop_table("purchase_items")
    op.drop_table("promotions")
    op.drop_table("products")
    op.drop_index(op.f("ix_product_aliases_store_id_wording"), table_name="product_aliases")
    op.drop_table("product_aliases")
    op.drop_index(op.f("ix_points_txns_store_id_member_id_occurred_at"), table_name="points_txns")
    op.drop_table("points_txns")
    op.drop_index(
        op.f("ix_operation_results_store_id"),
        table_name="operation_results",
        postgresql_where=sa.text("outcome = 'failed'"),
    )
    op.drop_table("operation_results")
    op.drop_table("members")
    op.drop_table("member_levels")
    op.drop_table("invitations")
    op.drop_index(op.f("ix_intakes_store_id_created_at"), table_name="intakes")
    op.drop_table("intakes")
    op.drop_table("images")
    op.drop_table("flags")
    op.drop_index(op.f("ix_expenses_store_id_spent_on"), table_name="expenses")
    op.drop_table("expenses")
    op.drop_index(
        op.f("ix_charges_store_id"),
        table_name="charges",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_table("charges")
    op.drop_index(
        op.f("ix_charge_refunds_store_id"),
        table_name="charge_refunds",
        postgresql_where=sa.text("completed_at IS NULL"),
    )
    op.drop_table("charge_refunds")
    op.drop_table("categories")
    op.drop_index(op.f("ix_cash_movements_store_id_shift_id"), table_name="cash_movements")
    op.drop_table("cash_movements")
    op.drop_index(op.f("ix_balance_txns_store_id_member_id_occurred_at"), table_name="balance_txns")
    op.drop_table("balance_txns")
    op.drop_table("users")
    op.drop_table("support_saved_replies")
    op.drop_table("support_agents")
    op.drop_table("stores")
    op.drop_table("sign_in_codes")
    op.drop_table("catalog_prices")
    op.drop_table("catalog_items")
