"""Let a promotion repeat its hours daily"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column(
        "promotions", sa.Column("is_daily", sa.Boolean(), nullable=False, server_default=sa.false())
    )
    op.execute(
        "UPDATE sync_records "
        "SET body = CAST(body AS jsonb) || jsonb_build_object('isDaily', false) "
        "WHERE collection = 'promotions'"
    )


def downgrade() -> None:
    op.execute(
        "UPDATE sync_records SET body = CAST(body AS jsonb) - 'isDaily' "
        "WHERE collection = 'promotions'"
    )
    op.drop_column("promotions", "is_daily")
