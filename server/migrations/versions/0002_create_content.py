"""Create reminders, articles and editors"""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "reminders",
        *_create_content_columns(),
        sa.Column("region", sa.String(32), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("push_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("repeats_yearly", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reminders")),
    )
    op.create_index(op.f("ix_reminders_region"), "reminders", ["region"])
    op.create_table(
        "articles",
        *_create_content_columns(),
        sa.Column("topic", sa.String(32), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("icon", sa.String(32), nullable=False),
        sa.Column("graphic", sa.String(32), nullable=True),
        sa.Column("sources", postgresql.JSONB(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_articles")),
    )
    op.create_table(
        "editors",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("session_key", sa.Uuid(), nullable=False),
        _create_timestamp_column("granted_at"),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_editors")),
        sa.UniqueConstraint("session_key", name=op.f("uq_editors_session_key")),
    )


def downgrade() -> None:
    op.drop_table("editors")
    op.drop_table("articles")
    op.drop_table("reminders")


def _create_content_columns() -> list[sa.Column[Any]]:
    return [
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("revision", sa.Uuid(), nullable=False),
        _create_timestamp_column("updated_at"),
        sa.Column("updated_by", sa.Text(), nullable=True),
    ]


def _create_timestamp_column(name: str) -> sa.Column[Any]:
    return sa.Column(name, sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False)
