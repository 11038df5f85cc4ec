"""Create purchases and job schedules"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "purchases",
        sa.Column("store", sa.Enum("apple", "google", name="store"), nullable=False),
        sa.Column("store_purchase_id", sa.Text(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "product_id",
            sa.Enum("ringside.premium.monthly", "ringside.premium.yearly", name="productid"),
            nullable=False,
        ),
        sa.Column("is_sandbox", sa.Boolean(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("is_replaced", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_purchases_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("store", "store_purchase_id", name=op.f("pk_purchases")),
    )
    op.create_index(op.f("ix_purchases_account_id"), "purchases", ["account_id"])
    op.create_index(op.f("ix_purchases_next_check_at"), "purchases", ["next_check_at"])
    op.create_table(
        "job_schedules",
        sa.Column("job_name", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("job_name", name=op.f("pk_job_schedules")),
    )


def downgrade() -> None:
    op.drop_table("job_schedules")
    op.drop_table("purchases")
    sa.Enum(name="productid").drop(op.get_bind())
    sa.Enum(name="store").drop(op.get_bind())
