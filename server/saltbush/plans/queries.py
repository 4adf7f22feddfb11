"""The SQL of plan sync. It bypasses the ORM, because these are the server's busiest statements."""

from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import text

from saltbush.database import db, fetch_rows
from saltbush.plans.records import StoredPlan

COLUMNS = ", ".join(StoredPlan._fields)

INCREMENT_SEQUENCE = text("""
    UPDATE users SET change_sequence = change_sequence + 1 WHERE id = :owner_id
    RETURNING change_sequence
""")
SELECT_PLAN = text(f"SELECT {COLUMNS} FROM plans WHERE owner_id = :owner_id AND id = :id")
SELECT_CHANGES = text(f"""
    SELECT {COLUMNS} FROM plans
    WHERE owner_id = :owner_id AND change_sequence > :since
    ORDER BY change_sequence LIMIT :limit
""")
COUNT_LIVE_PLANS = text(
    "SELECT count(*) FROM plans WHERE owner_id = :owner_id AND deleted_at IS NULL"
)
UPSERT_PLAN = text(f"""
    INSERT INTO plans (owner_id, {COLUMNS})
    VALUES (
        :owner_id, :id, :version, :change_sequence, :mutation_id, :accepted_writes, :deleted_at,
        :document
    )
    ON CONFLICT (owner_id, id) DO UPDATE SET
        version = excluded.version,
        change_sequence = excluded.change_sequence,
        mutation_id = excluded.mutation_id,
        accepted_writes = excluded.accepted_writes,
        deleted_at = excluded.deleted_at,
        document = excluded.document
""")


def increment_change_sequence(owner_id: UUID) -> int | None:
    """Lock the user's row until the transaction ends. Returns None if the user is gone."""
    sequence: int | None = db.session.scalar(INCREMENT_SEQUENCE, {"owner_id": owner_id})
    return sequence


def find_plan(owner_id: UUID, plan_id: UUID) -> StoredPlan | None:
    row = db.session.execute(SELECT_PLAN, {"owner_id": owner_id, "id": plan_id}).first()
    return None if row is None else StoredPlan(*row)


def list_changed_plans(owner_id: UUID, since: int, limit: int) -> list[StoredPlan]:
    parameters = {"owner_id": owner_id, "since": since, "limit": limit}
    return [StoredPlan(*row) for row in fetch_rows(SELECT_CHANGES, parameters)]


def count_live_plans(owner_id: UUID) -> int:
    count: int = db.session.scalar(COUNT_LIVE_PLANS, {"owner_id": owner_id})
    return count


def save_plan(owner_id: UUID, plan: StoredPlan) -> None:
    accepted_writes = to_json(plan.accepted_writes).decode()
    db.session.execute(
        UPSERT_PLAN, {**plan._asdict(), "owner_id": owner_id, "accepted_writes": accepted_writes}
    )
