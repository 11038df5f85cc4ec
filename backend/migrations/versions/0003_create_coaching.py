"""Create coaching"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"

CREATE_RATING_FUNCTION = """
    CREATE FUNCTION update_rating_totals() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        UPDATE trainers SET
            rating_count = rating_count + num_nonnulls(NEW.stars) - num_nonnulls(OLD.stars),
            rating_sum = rating_sum + coalesce(NEW.stars, 0) - coalesce(OLD.stars, 0)
        WHERE id = coalesce(NEW.trainer_id, OLD.trainer_id);
        RETURN NULL;
    END $$
"""
CREATE_RATING_TRIGGER = """
    CREATE TRIGGER update_rating_totals AFTER INSERT OR UPDATE OR DELETE ON ratings
    FOR EACH ROW EXECUTE FUNCTION update_rating_totals()
"""
# `subject` also holds digests of addresses, so it cannot be a foreign key that cascades.
CREATE_RATE_LIMIT_FUNCTION = """
    CREATE FUNCTION delete_account_rate_limits() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        DELETE FROM rate_limit_windows WHERE subject = OLD.id::text;
        RETURN NULL;
    END $$
"""
CREATE_RATE_LIMIT_TRIGGER = """
    CREATE TRIGGER delete_account_rate_limits AFTER DELETE ON accounts
    FOR EACH ROW EXECUTE FUNCTION delete_account_rate_limits()
"""


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["accounts.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["accounts.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("reported_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "harassment",
                "inappropriate_content",
                "spam",
                "unsafe_advice",
                "false_credentials",
                "other",
                name="reportreason",
            ),
            nullable=False,
        ),
        sa.Column("details", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["reported_id"],
            ["accounts.id"],
            name=op.f("fk_reports_reported_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"],
            ["accounts.id"],
            name=op.f("fk_reports_reporter_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_reported_id"), "reports", ["reported_id"], unique=False)
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_table(
        "trainers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.Column("specialties", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("languages", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("bio", sa.Text(), server_default="", nullable=False),
        sa.Column("price_note", sa.Text(), server_default="", nullable=False),
        sa.Column("is_accepting_clients", sa.Boolean(), server_default="true", nullable=False),
        sa.Column("photo_file_name", sa.Text(), nullable=True),
        sa.Column("certification_issuer", sa.Text(), nullable=True),
        sa.Column("certification_number", sa.Text(), nullable=True),
        sa.Column("certification_expires_on", sa.Date(), nullable=True),
        sa.Column("certificate_file_name", sa.Text(), nullable=True),
        sa.Column(
            "review_state",
            sa.Enum("pending", "verified", "rejected", name="reviewstate"),
            server_default="pending",
            nullable=False,
        ),
        sa.Column("revision", sa.Integer(), server_default="0", nullable=False),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("rating_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("rating_sum", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "rating_rank",
            sa.Integer(),
            sa.Computed(
                "CASE WHEN rating_count >= 3 THEN rating_sum * 1000 / rating_count ELSE 0 END",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["id"], ["accounts.id"], name=op.f("fk_trainers_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trainers")),
    )
    op.create_index(
        op.f("ix_trainers_rating_rank_id"), "trainers", ["rating_rank", "id"], unique=False
    )
    op.create_index(
        op.f("ix_trainers_search_name"),
        "trainers",
        ["search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_trainers_languages_specialties"),
        "trainers",
        ["languages", "specialties"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "connections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("trainer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("requested", "active", "declined", "ended", name="connectionstate"),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), server_default="", nullable=False),
        sa.Column(
            "shared_categories", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column("last_seq", sa.Integer(), server_default="0", nullable=False),
        sa.Column("member_read_seq", sa.Integer(), server_default="0", nullable=False),
        sa.Column("trainer_read_seq", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["accounts.id"],
            name=op.f("fk_connections_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["trainer_id"],
            ["trainers.id"],
            name=op.f("fk_connections_trainer_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_connections")),
    )
    op.create_index(op.f("ix_connections_member_id"), "connections", ["member_id"], unique=False)
    op.create_index(op.f("ix_connections_trainer_id"), "connections", ["trainer_id"], unique=False)
    op.create_index(
        "uq_connections_open_pair",
        "connections",
        ["member_id", "trainer_id"],
        unique=True,
        postgresql_where=sa.text("state IN ('requested', 'active')"),
    )
    op.create_table(
        "ratings",
        sa.Column("trainer_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_ratings_stars")),
        sa.ForeignKeyConstraint(
            ["member_id"], ["accounts.id"], name=op.f("fk_ratings_member_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["trainer_id"], ["trainers.id"], name=op.f("fk_ratings_trainer_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("trainer_id", "member_id", name=op.f("pk_ratings")),
    )
    op.create_index(op.f("ix_ratings_member_id"), "ratings", ["member_id"], unique=False)
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind", sa.Enum("text", "check_in", "programme", name="messagekind"), nullable=False
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "payload", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["connection_id"],
            ["connections.id"],
            name=op.f("fk_messages_connection_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "client_id",
            "connection_id",
            "sender_id",
            name=op.f("uq_messages_client_id_connection_id_sender_id"),
        ),
        sa.UniqueConstraint("connection_id", "seq", name=op.f("uq_messages_connection_id_seq")),
    )
    op.create_table(
        "shared_summaries",
        sa.Column("connection_id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("fields", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["connection_id"],
            ["connections.id"],
            name=op.f("fk_shared_summaries_connection_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("connection_id", "week_start", name=op.f("pk_shared_summaries")),
    )
    op.execute(CREATE_RATING_FUNCTION)
    op.execute(CREATE_RATING_TRIGGER)
    op.execute(CREATE_RATE_LIMIT_FUNCTION)
    op.execute(CREATE_RATE_LIMIT_TRIGGER)


def downgrade() -> None:
    op.execute("DROP FUNCTION update_rating_totals, delete_account_rate_limits CASCADE")
    op.drop_table("shared_summaries")
    op.drop_table("messages")
    op.drop_index(op.f("ix_ratings_member_id"), table_name="ratings")
    op.drop_table("ratings")
    op.drop_index(
        "uq_connections_open_pair",
        table_name="connections",
        postgresql_where=sa.text("state IN ('requested', 'active')"),
    )
    op.drop_index(op.f("ix_connections_trainer_id"), table_name="connections")
    op.drop_index(op.f("ix_connections_member_id"), table_name="connections")
    op.drop_table("connections")
    op.drop_index(
        op.f("ix_trainers_search_name"),
        table_name="trainers",
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_trainers_rating_rank_id"), table_name="trainers")
    op.drop_index(op.f("ix_trainers_languages_specialties"), table_name="trainers")
    op.drop_table("trainers")
    op.drop_index(op.f("ix_reports_reporter_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_reported_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(op.f("ix_blocks_blocked_id"), table_name="blocks")
    op.drop_table("blocks")
    for name in ("connectionstate", "messagekind", "reportreason", "reviewstate"):
        sa.Enum(name=name).drop(op.get_bind())
