"""Add the built-in service types"""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute("""
        INSERT INTO service_types
            (id, name, kind, illustration, base_price, visit_charge, active, created_at)
        VALUES
            (gen_random_uuid(), 'Contract visit', 'contract_visit', 'contract', 0, 0, true, now()),
            (gen_random_uuid(), 'Follow-up visit', 'follow_up', 'repair', 0, 0, true, now()),
            (gen_random_uuid(), 'Pay on site', 'pay_on_site', 'repair', 0, 0, true, now())
    """)


def downgrade() -> None:
    op.execute("DELETE FROM service_types WHERE kind <> 'standard'")
