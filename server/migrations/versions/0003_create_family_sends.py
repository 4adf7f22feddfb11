"""Create family sends"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "family_sends",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_index", sa.Integer(), nullable=False),
        sa.Column("recipient_name", sa.Text(), nullable=False),
        sa.Column("recipient_email", sa.Text(), nullable=False),
        sa.Column("plan_snapshot", sa.Text(), nullable=False),
        sa.Column("plan_content_hash", sa.Text(), nullable=False),
        sa.Column("result", sa.String(32), nullable=False),
        sa.Column("failure_reason", sa.String(32)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True)),
        sa.Column("request_times", postgresql.ARRAY(sa.DateTime(timezone=True)), nullable=False),
        sa.Column("enqueued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("claim_expires_at", sa.DateTime(timezone=True)),
        sa.ForeignKeyConstraint(
            ["owner_id", "plan_id"], ["plans.owner_id", "plans.id"], ondelete="CASCADE"
        ),
        sa.UniqueConstraint("owner_id", "plan_id", "request_id", "recipient_index"),
    )
    op.create_index(
        "ix_family_sends_queued",
        "family_sends",
        ["enqueued_at"],
        postgresql_where=sa.text("result = 'Queued'"),
    )


def downgrade() -> None:
    op.drop_table("family_sends")
