"""Index unclaimed charges, and allow a flag that no staff member caused"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_index(
        "ix_charges_created_at",
        "charges",
        ["created_at"],
        postgresql_where=sa.text("status = 'paid' AND claimed_by_id IS NULL"),
    )
    op.alter_column("flags", "staff_id", nullable=True)


def downgrade() -> None:
    op.execute("DELETE FROM flags WHERE staff_id IS NULL")
    op.alter_column("flags", "staff_id", nullable=False)
    op.drop_index("ix_charges_created_at", table_name="charges")
