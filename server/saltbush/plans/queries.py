"""The SQL of plan sync. It bypasses the ORM, because these are the server's busiest statements."""

from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import text

from saltbush.database import execute_autocommit
from saltbush.plans.records import StoredPlan

COLUMNS = ", ".join(StoredPlan._fields)

SELECT_SEQUENCE = text("SELECT change_sequence FROM users WHERE id = :owner_id")
SELECT_PLAN = text(f"SELECT {COLUMNS} FROM plans WHERE owner_id = :owner_id AND id = :id")
SELECT_CHANGES = text(f"""
    SELECT {COLUMNS} FROM plans
    WHERE owner_id = :owner_id AND change_sequence > :since
    ORDER BY change_sequence LIMIT :limit
""")
COUNT_LIVE_PLANS = text(
    "SELECT count(*) FROM plans WHERE owner_id = :owner_id AND deleted_at IS NULL"
)
SAVE_PLAN_IF_NEXT = text(f"""
    WITH owner AS (
        UPDATE users SET change_sequence = :change_sequence
        WHERE id = :owner_id AND change_sequence = :change_sequence - 1
        RETURNING id
    )
    INSERT INTO plans (owner_id, {COLUMNS})
    SELECT owner.id, :id, :version, :change_sequence, :mutation_id, :accepted_writes, :deleted_at,
        :document
    FROM owner
    ON CONFLICT (owner_id, id) DO UPDATE SET
        version = excluded.version,
        change_sequence = excluded.change_sequence,
        mutation_id = excluded.mutation_id,
        accepted_writes = excluded.accepted_writes,
        deleted_at = excluded.deleted_at,
        document = excluded.document
    RETURNING true
""")


def find_change_sequence(owner_id: UUID) -> int | None:
    rows = execute_autocommit(SELECT_SEQUENCE, {"owner_id": owner_id})
    return rows[0].change_sequence if rows else None


def find_plan(owner_id: UUID, plan_id: UUID) -> StoredPlan | None:
    rows = execute_autocommit(SELECT_PLAN, {"owner_id": owner_id, "id": plan_id})
    return StoredPlan(*rows[0]) if rows else None


def list_changed_plans(owner_id: UUID, since: int, limit: int) -> list[StoredPlan]:
    parameters = {"owner_id": owner_id, "since": since, "limit": limit}
    return [StoredPlan(*row) for row in execute_autocommit(SELECT_CHANGES, parameters)]


def count_live_plans(owner_id: UUID) -> int:
    count: int = execute_autocommit(COUNT_LIVE_PLANS, {"owner_id": owner_id})[0][0]
    return count


def save_plan_if_next(owner_id: UUID, plan: StoredPlan) -> bool:
    """Commit `plan` and advance the owner's sequence, unless another write has taken its number.

    The statement holds the lock on the user's row until it commits. Writes therefore commit in
    sequence order, and a cursor never skips one.
    """
    accepted_writes = to_json(plan.accepted_writes).decode()
    parameters = {**plan._asdict(), "owner_id": owner_id, "accepted_writes": accepted_writes}
    return bool(execute_autocommit(SAVE_PLAN_IF_NEXT, parameters))
