"""Create the tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "closed_dates",
        sa.Column("date", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("date", name=op.f("pk_closed_dates")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("resets_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "service_types",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("base_price", sa.BigInteger(), nullable=False),
        sa.Column("visit_charge", sa.BigInteger(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "standard",
                "contract_visit",
                "follow_up",
                "pay_on_site",
                name="servicekind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "illustration",
            sa.Enum(
                "repair",
                "clean",
                "gas",
                "install",
                "inspect",
                "contract",
                name="illustration",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "base_price >= 0 AND visit_charge >= 0", name=op.f("ck_service_types_prices")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_service_types")),
    )
    op.create_index(
        op.f("ix_service_types_kind"),
        "service_types",
        ["kind"],
        unique=True,
        postgresql_where=sa.text("kind <> 'standard'"),
    )
    op.create_table(
        "slot_template_entries",
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("end_time", sa.Time(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint(
            "weekday", "start_time", "end_time", name=op.f("pk_slot_template_entries")
        ),
    )
    op.create_table(
        "slots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("end_time", sa.Time(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("booked", sa.Integer(), nullable=False),
        sa.Column("template_key", sa.Text(), nullable=True),
        sa.Column("is_edited", sa.Boolean(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("0 <= booked AND booked <= capacity", name=op.f("ck_slots_booked")),
        sa.CheckConstraint("start_time < end_time", name=op.f("ck_slots_times")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_slots")),
        sa.UniqueConstraint("template_key", name=op.f("uq_slots_template_key")),
    )
    op.create_index(
        op.f("ix_slots_date_start_time_id"), "slots", ["date", "start_time", "id"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "search_name",
            sa.Text(),
            sa.Computed(
                "lower(regexp_replace(NORMALIZE(name, NFKD), '[\\u0300-\\u036f\\u0027\\u2019]'::text, ''::text, 'g'::text))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "locale",
            sa.Enum("en", "es", "fr", name="locale", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "role",
            sa.Enum(
                "customer",
                "dispatcher",
                "engineer",
                "manager",
                name="role",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("erased_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_users_auth_subject")),
    )
    op.create_index(op.f("ix_users_created_at_id"), "users", ["created_at", "id"], unique=False)
    op.create_index(
        "ix_users_deletion_queue",
        "users",
        ["deletion_requested_at"],
        unique=False,
        postgresql_where=sa.text("deletion_requested_at IS NOT NULL AND erased_at IS NULL"),
    )
    op.create_index(
        "ix_users_email_trigram",
        "users",
        ["email"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"email": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_users_phone_trigram",
        "users",
        ["phone"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"phone": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_users_role_search_name_id"), "users", ["role", "search_name", "id"], unique=False
    )
    op.create_index(
        "ix_users_search_name_trigram",
        "users",
        ["search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.create_table(
        "contracts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("unit_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("visits_included", sa.Integer(), nullable=False),
        sa.Column("visits_used", sa.Integer(), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("renewed_from_id", sa.Uuid(), nullable=True),
        sa.Column("reminded_visit_number", sa.Integer(), nullable=False),
        sa.Column("end_reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "0 <= visits_used AND visits_used <= visits_included", name=op.f("ck_contracts_visits")
        ),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_contracts_period")),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["users.id"], name=op.f("fk_contracts_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["renewed_from_id"], ["contracts.id"], name=op.f("fk_contracts_renewed_from_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contracts")),
        sa.UniqueConstraint("renewed_from_id", name=op.f("uq_contracts_renewed_from_id")),
    )
    op.create_index(op.f("ix_contracts_customer_id"), "contracts", ["customer_id"], unique=False)
    op.create_index(op.f("ix_contracts_end_date_id"), "contracts", ["end_date", "id"], unique=False)
    op.create_table(
        "link_codes",
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["users.id"], name=op.f("fk_link_codes_customer_id")
        ),
        sa.PrimaryKeyConstraint("customer_id", name=op.f("pk_link_codes")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_link_codes_code_hash")),
    )
    op.create_table(
        "properties",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("address_text", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("access_notes", sa.Text(), nullable=True),
        sa.Column("contact_name", sa.Text(), nullable=True),
        sa.Column("contact_phone", sa.Text(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_properties_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_properties")),
    )
    op.create_index(op.f("ix_properties_owner_id"), "properties", ["owner_id"], unique=False)
    op.create_table(
        "time_off",
        sa.Column("engineer_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("reduced_slot_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.ForeignKeyConstraint(
            ["engineer_id"], ["users.id"], name=op.f("fk_time_off_engineer_id")
        ),
        sa.PrimaryKeyConstraint("engineer_id", "date", name=op.f("pk_time_off")),
    )
    op.create_index(op.f("ix_time_off_date"), "time_off", ["date"], unique=False)
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "service_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), sa.Identity(always=False, start=10001), nullable=False),
        sa.Column(
            "reference",
            sa.Text(),
            sa.Computed("'CS-'::text || number::text", persisted=True),
            nullable=False,
        ),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("unit_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.Column("service_type_id", sa.Uuid(), nullable=False),
        sa.Column("quoted_service_type_id", sa.Uuid(), nullable=True),
        sa.Column("contract_id", sa.Uuid(), nullable=True),
        sa.Column("follow_up_of_id", sa.Uuid(), nullable=True),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("photo_keys", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column("body_hash", sa.Text(), nullable=False),
        sa.Column("slot_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("end_time", sa.Time(), nullable=False),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending_payment",
                "pending",
                "assigned",
                "on_the_way",
                "in_progress",
                "completed",
                "cancelled",
                name="requeststatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("engineer_id", sa.Uuid(), nullable=True),
        sa.Column(
            "cancellation_reason",
            sa.Enum(
                "payment_timeout",
                "customer",
                "office",
                name="cancellationreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("price_lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("total", sa.BigInteger(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("payment_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expiry_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("work_notes", sa.Text(), nullable=True),
        sa.Column("after_photo_keys", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum(
                "resolved",
                "follow_up_required",
                "no_access",
                "customer_cancelled",
                name="outcome",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("needs_follow_up", sa.Boolean(), nullable=False),
        sa.Column("rating", sa.Integer(), nullable=True),
        sa.Column("rating_comment", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("rating BETWEEN 1 AND 5", name=op.f("ck_service_requests_rating")),
        sa.CheckConstraint("total >= 0", name=op.f("ck_service_requests_total")),
        sa.ForeignKeyConstraint(
            ["contract_id"], ["contracts.id"], name=op.f("fk_service_requests_contract_id")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["users.id"], name=op.f("fk_service_requests_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["engineer_id"], ["users.id"], name=op.f("fk_service_requests_engineer_id")
        ),
        sa.ForeignKeyConstraint(
            ["follow_up_of_id"],
            ["service_requests.id"],
            name=op.f("fk_service_requests_follow_up_of_id"),
        ),
        sa.ForeignKeyConstraint(
            ["property_id"], ["properties.id"], name=op.f("fk_service_requests_property_id")
        ),
        sa.ForeignKeyConstraint(
            ["quoted_service_type_id"],
            ["service_types.id"],
            name=op.f("fk_service_requests_quoted_service_type_id"),
        ),
        sa.ForeignKeyConstraint(
            ["service_type_id"],
            ["service_types.id"],
            name=op.f("fk_service_requests_service_type_id"),
        ),
        sa.ForeignKeyConstraint(
            ["slot_id"], ["slots.id"], name=op.f("fk_service_requests_slot_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_service_requests")),
        sa.UniqueConstraint("number", name=op.f("uq_service_requests_number")),
    )
    op.create_index(
        op.f("ix_service_requests_completed_at"),
        "service_requests",
        ["completed_at"],
        unique=False,
        postgresql_where=sa.text("completed_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_service_requests_contract_id"),
        "service_requests",
        ["contract_id"],
        unique=False,
        postgresql_where=sa.text("contract_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_service_requests_customer_id_number"),
        "service_requests",
        ["customer_id", "number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_service_requests_date_start_time_number"),
        "service_requests",
        ["date", "start_time", "number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_service_requests_engineer_id_number"),
        "service_requests",
        ["engineer_id", "number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_service_requests_engineer_id_status_date_start_time_number"),
        "service_requests",
        ["engineer_id", "status", "date", "start_time", "number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_service_requests_expiry_due_at"),
        "service_requests",
        ["expiry_due_at"],
        unique=False,
        postgresql_where=sa.text("expiry_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_service_requests_follow_up_of_id"),
        "service_requests",
        ["follow_up_of_id"],
        unique=True,
        postgresql_where=sa.text("follow_up_of_id IS NOT NULL AND cancellation_reason IS NULL"),
    )
    op.create_index(
        op.f("ix_service_requests_needs_follow_up"),
        "service_requests",
        ["needs_follow_up"],
        unique=False,
        postgresql_where=sa.text("needs_follow_up"),
    )
    op.create_index(
        op.f("ix_service_requests_property_id"), "service_requests", ["property_id"], unique=False
    )
    op.create_index(
        op.f("ix_service_requests_status_date_start_time_number"),
        "service_requests",
        ["status", "date", "start_time", "number"],
        unique=False,
    )
    op.create_table(
        "units",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("brand", sa.Text(), nullable=False),
        sa.Column(
            "unit_type",
            sa.Enum(
                "split",
                "window",
                "cassette",
                "ducted",
                "central",
                "other",
                name="unittype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("capacity_tons", sa.Double(), nullable=True),
        sa.Column("room_label", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_units_property_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_units")),
    )
    op.create_index(op.f("ix_units_property_id"), "units", ["property_id"], unique=False)
    op.create_table(
        "engineer_locations",
        sa.Column("engineer_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["engineer_id"], ["users.id"], name=op.f("fk_engineer_locations_engineer_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["service_requests.id"], name=op.f("fk_engineer_locations_request_id")
        ),
        sa.PrimaryKeyConstraint("engineer_id", name=op.f("pk_engineer_locations")),
        sa.UniqueConstraint("request_id", name=op.f("uq_engineer_locations_request_id")),
    )
    op.create_table(
        "extra_charges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("total", sa.BigInteger(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "proposed",
                "approved",
                "declined",
                "withdrawn",
                name="extrachargestatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("proposed_by_id", sa.Uuid(), nullable=False),
        sa.Column("is_due", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("total > 0", name=op.f("ck_extra_charges_total")),
        sa.ForeignKeyConstraint(
            ["proposed_by_id"], ["users.id"], name=op.f("fk_extra_charges_proposed_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["service_requests.id"], name=op.f("fk_extra_charges_request_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_extra_charges")),
    )
    op.create_index(
        op.f("ix_extra_charges_created_at_id"),
        "extra_charges",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("is_due"),
    )
    op.create_index(
        op.f("ix_extra_charges_request_id"), "extra_charges", ["request_id"], unique=False
    )
    op.create_table(
        "media",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deletion_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["request_id"], ["service_requests.id"], name=op.f("fk_media_request_id")
        ),
        sa.ForeignKeyConstraint(["uploader_id"], ["users.id"], name=op.f("fk_media_uploader_id")),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_media")),
    )
    op.create_index(
        op.f("ix_media_deletion_due_at"),
        "media",
        ["deletion_due_at"],
        unique=False,
        postgresql_where=sa.text("deletion_due_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_media_request_id"), "media", ["request_id"], unique=False)
    op.create_index(op.f("ix_media_uploader_id"), "media", ["uploader_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("contract_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "booked",
                "assigned",
                "on_the_way",
                "in_progress",
                "completed",
                "follow_up_required",
                "no_access",
                "called_off_on_site",
                "cancelled",
                "expired",
                "rescheduled",
                "reassigned",
                "payment_returned",
                "refunded",
                "charge_proposed",
                "charge_withdrawn",
                "charge_paid",
                "visit_reminder",
                "contract_visit_due",
                "contract_ending",
                "job_assigned",
                "job_rescheduled",
                "job_removed",
                "job_charge_approved",
                "job_charge_declined",
                "job_charge_paid",
                "job_cancelled",
                "job_created",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("mail_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["contract_id"], ["contracts.id"], name=op.f("fk_notifications_contract_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["service_requests.id"], name=op.f("fk_notifications_request_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_mail_due_at"),
        "notifications",
        ["mail_due_at"],
        unique=False,
        postgresql_where=sa.text("mail_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("NOT read"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_sent_at_id"),
        "notifications",
        ["user_id", "sent_at", "id"],
        unique=False,
    )
    op.create_table(
        "schedule_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "rescheduled", "reassigned", name="scheduleeventkind", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("engineer_id", sa.Uuid(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("end_time", sa.Time(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("by_user_id", sa.Uuid(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["by_user_id"], ["users.id"], name=op.f("fk_schedule_events_by_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["engineer_id"], ["users.id"], name=op.f("fk_schedule_events_engineer_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["service_requests.id"], name=op.f("fk_schedule_events_request_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schedule_events")),
    )
    op.create_index(
        op.f("ix_schedule_events_by_user_id"), "schedule_events", ["by_user_id"], unique=False
    )
    op.create_index(
        op.f("ix_schedule_events_request_id"), "schedule_events", ["request_id"], unique=False
    )
    op.create_table(
        "status_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "from_status",
            sa.Enum(
                "pending_payment",
                "pending",
                "assigned",
                "on_the_way",
                "in_progress",
                "completed",
                "cancelled",
                name="requeststatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "to_status",
            sa.Enum(
                "pending_payment",
                "pending",
                "assigned",
                "on_the_way",
                "in_progress",
                "completed",
                "cancelled",
                name="requeststatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("by_user_id", sa.Uuid(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["by_user_id"], ["users.id"], name=op.f("fk_status_events_by_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["service_requests.id"], name=op.f("fk_status_events_request_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_status_events")),
    )
    op.create_index(
        op.f("ix_status_events_by_user_id"), "status_events", ["by_user_id"], unique=False
    )
    op.create_index(
        op.f("ix_status_events_request_id"), "status_events", ["request_id"], unique=False
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("extra_charge_id", sa.Uuid(), nullable=True),
        sa.Column(
            "amount_due_id",
            sa.Uuid(),
            sa.Computed("COALESCE(extra_charge_id, request_id)", persisted=True),
            nullable=False,
        ),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "created",
                "paid",
                "failed",
                "expired",
                "refunded",
                name="paymentstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "method",
            sa.Enum(
                "online", "cash", "transfer", name="paymentmethod", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("recorded_by_id", sa.Uuid(), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_applied", sa.Boolean(), nullable=False),
        sa.Column("provider_session_id", sa.Text(), nullable=True),
        sa.Column("provider_reference", sa.Text(), nullable=True),
        sa.Column("checkout_url", sa.Text(), nullable=True),
        sa.Column(
            "checkout_status",
            sa.Enum(
                "open",
                "authenticating",
                "processing",
                "paid",
                "failed",
                "expired",
                name="checkoutstatus",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reconcile_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount > 0", name=op.f("ck_payments_amount")),
        sa.ForeignKeyConstraint(
            ["extra_charge_id"], ["extra_charges.id"], name=op.f("fk_payments_extra_charge_id")
        ),
        sa.ForeignKeyConstraint(
            ["recorded_by_id"], ["users.id"], name=op.f("fk_payments_recorded_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["service_requests.id"], name=op.f("fk_payments_request_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
        sa.UniqueConstraint("provider_session_id", name=op.f("uq_payments_provider_session_id")),
    )
    op.create_index(
        op.f("ix_payments_paid_at"),
        "payments",
        ["paid_at"],
        unique=False,
        postgresql_where=sa.text("paid_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_payments_reconcile_due_at"),
        "payments",
        ["reconcile_due_at"],
        unique=False,
        postgresql_where=sa.text("reconcile_due_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_payments_request_id"), "payments", ["request_id"], unique=False)
    op.create_index(
        "uq_payments_applied",
        "payments",
        ["amount_due_id"],
        unique=True,
        postgresql_where=sa.text("is_applied"),
    )
    op.create_index(
        "uq_payments_open_checkout",
        "payments",
        ["amount_due_id"],
        unique=True,
        postgresql_where=sa.text("status = 'created'"),
    )
    op.create_table(
        "refunds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "cancellation",
                "late_payment",
                "duplicate_payment",
                "amount_mismatch",
                "goodwill",
                name="refundreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "succeeded", "failed", name="refundstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("provider_refund_id", sa.Uuid(), nullable=False),
        sa.Column("attempt_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("refunded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("confirmed_by_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount > 0", name=op.f("ck_refunds_amount")),
        sa.ForeignKeyConstraint(
            ["confirmed_by_id"], ["users.id"], name=op.f("fk_refunds_confirmed_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_refunds_payment_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["service_requests.id"], name=op.f("fk_refunds_request_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refunds")),
    )
    op.create_index(
        op.f("ix_refunds_attempt_due_at"),
        "refunds",
        ["attempt_due_at"],
        unique=False,
        postgresql_where=sa.text("attempt_due_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_refunds_payment_id"), "refunds", ["payment_id"], unique=False)
    op.create_index(op.f("ix_refunds_refunded_at"), "refunds", ["refunded_at"], unique=False)
    op.create_index(op.f("ix_refunds_request_id"), "refunds", ["request_id"], unique=False)
    op.create_index(
        op.f("ix_refunds_status_created_at_id"),
        "refunds",
        ["status", "created_at", "id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_refunds_status_created_at_id"), table_name="refunds")
    op.drop_index(op.f("ix_refunds_request_id"), table_name="refunds")
    op.drop_index(op.f("ix_refunds_refunded_at"), table_name="refunds")
    op.drop_index(op.f("ix_refunds_payment_id"), table_name="refunds")
    op.drop_index(
        op.f("ix_refunds_attempt_due_at"),
        table_name="refunds",
        postgresql_where=sa.text("attempt_due_at IS NOT NULL"),
    )
    op.drop_table("refunds")
    op.drop_index(
        "uq_payments_open_checkout",
        table_name="payments",
        postgresql_where=sa.text("status = 'created'"),
    )
    op.drop_index(
        "uq_payments_applied", table_name="payments", postgresql_where=sa.text("is_applied")
    )
    op.drop_index(op.f("ix_payments_request_id"), table_name="payments")
    op.drop_index(
        op.f("ix_payments_reconcile_due_at"),
        table_name="payments",
        postgresql_where=sa.text("reconcile_due_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_payments_paid_at"),
        table_name="payments",
        postgresql_where=sa.text("paid_at IS NOT NULL"),
    )
    op.drop_table("payments")
    op.drop_index(op.f("ix_status_events_request_id"), table_name="status_events")
    op.drop_index(op.f("ix_status_events_by_user_id"), table_name="status_events")
    op.drop_table("status_events")
    op.drop_index(op.f("ix_schedule_events_request_id"), table_name="schedule_events")
    op.drop_index(op.f("ix_schedule_events_by_user_id"), table_name="schedule_events")
    op.drop_table("schedule_events")
    op.drop_index(op.f("ix_notifications_user_id_sent_at_id"), table_name="notifications")
    op.drop_index(
        "ix_notifications_unread", table_name="notifications", postgresql_where=sa.text("NOT read")
    )
    op.drop_index(
        op.f("ix_notifications_mail_due_at"),
        table_name="notifications",
        postgresql_where=sa.text("mail_due_at IS NOT NULL"),
    )
    op.drop_table("notifications")
    op.drop_index(op.f("ix_media_uploader_id"), table_name="media")
    op.drop_index(op.f("ix_media_request_id"), table_name="media")
    op.drop_index(
        op.f("ix_media_deletion_due_at"),
        table_name="media",
        postgresql_where=sa.text("deletion_due_at IS NOT NULL"),
    )
    op.drop_table("media")
    op.drop_index(op.f("ix_extra_charges_request_id"), table_name="extra_charges")
    op.drop_index(
        op.f("ix_extra_charges_created_at_id"),
        table_name="extra_charges",
        postgresql_where=sa.text("is_due"),
    )
    op.drop_table("extra_charges")
    op.drop_table("engineer_locations")
    op.drop_index(op.f("ix_units_property_id"), table_name="units")
    op.drop_table("units")
    op.drop_index(
        op.f("ix_service_requests_status_date_start_time_number"), table_name="service_requests"
    )
    op.drop_index(op.f("ix_service_requests_property_id"), table_name="service_requests")
    op.drop_index(
        op.f("ix_service_requests_needs_follow_up"),
        table_name="service_requests",
        postgresql_where=sa.text("needs_follow_up"),
    )
    op.drop_index(
        op.f("ix_service_requests_follow_up_of_id"),
        table_name="service_requests",
        postgresql_where=sa.text("follow_up_of_id IS NOT NULL AND cancellation_reason IS NULL"),
    )
    op.drop_index(
        op.f("ix_service_requests_expiry_due_at"),
        table_name="service_requests",
        postgresql_where=sa.text("expiry_due_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_service_requests_engineer_id_status_date_start_time_number"),
        table_name="service_requests",
    )
    op.drop_index(op.f("ix_service_requests_engineer_id_number"), table_name="service_requests")
    op.drop_index(op.f("ix_service_requests_date_start_time_number"), table_name="service_requests")
    op.drop_index(op.f("ix_service_requests_customer_id_number"), table_name="service_requests")
    op.drop_index(
        op.f("ix_service_requests_contract_id"),
        table_name="service_requests",
        postgresql_where=sa.text("contract_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_service_requests_completed_at"),
        table_name="service_requests",
        postgresql_where=sa.text("completed_at IS NOT NULL"),
    )
    op.drop_table("service_requests")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(op.f("ix_time_off_date"), table_name="time_off")
    op.drop_table("time_off")
    op.drop_index(op.f("ix_properties_owner_id"), table_name="properties")
    op.drop_table("properties")
    op.drop_table("link_codes")
    op.drop_index(op.f("ix_contracts_end_date_id"), table_name="contracts")
    op.drop_index(op.f("ix_contracts_customer_id"), table_name="contracts")
    op.drop_table("contracts")
    op.drop_index(
        "ix_users_search_name_trigram",
        table_name="users",
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_users_role_search_name_id"), table_name="users")
    op.drop_index(
        "ix_users_phone_trigram",
        table_name="users",
        postgresql_using="gin",
        postgresql_ops={"phone": "gin_trgm_ops"},
    )
    op.drop_index(
        "ix_users_email_trigram",
        table_name="users",
        postgresql_using="gin",
        postgresql_ops={"email": "gin_trgm_ops"},
    )
    op.drop_index(
        "ix_users_deletion_queue",
        table_name="users",
        postgresql_where=sa.text("deletion_requested_at IS NOT NULL AND erased_at IS NULL"),
    )
    op.drop_index(op.f("ix_users_created_at_id"), table_name="users")
    op.drop_table("users")
    op.drop_index(op.f("ix_slots_date_start_time_id"), table_name="slots")
    op.drop_table("slots")
    op.drop_table("slot_template_entries")
    op.drop_index(
        op.f("ix_service_types_kind"),
        table_name="service_types",
        postgresql_where=sa.text("kind <> 'standard'"),
    )
    op.drop_table("service_types")
    op.drop_table("rate_limit_counters")
    op.drop_table("closed_dates")
