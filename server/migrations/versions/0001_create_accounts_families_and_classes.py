"""Create accounts, families and classes"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None

ADJECTIVES = (
    "swift brave clever merry kind curious calm bright gentle lively funny strong alert sunny"
)
ANIMALS = (
    "fox panda hedgehog whale rabbit cat dog lion "
    "frog penguin turtle koala otter bear tiger dolphin"
)
OUTFITS = (
    "scarf explorer painter headphones glasses flowers chef "
    "sailor athlete pirate wizard astronaut graduate crown"
)
PSEUDONYMS = [
    f"{adjective}-{animal}" for adjective in ADJECTIVES.split() for animal in ANIMALS.split()
]


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.String(length=21, collation="C"), nullable=False),
        sa.Column("role", sa.Enum("parent", "teacher", name="account_role"), nullable=False),
        sa.Column("provider_subject", sa.String(length=64), nullable=False),
        sa.Column("password_hash", sa.String(length=60), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "provider_subject ~ '^[0-9a-f]{64}$'", name=op.f("ck_accounts_provider_subject_is_hash")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint(
            "provider_subject", "role", name=op.f("uq_accounts_provider_subject_role")
        ),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.String(length=21, collation="C"), nullable=False),
        sa.Column("account_id", sa.String(length=21, collation="C"), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_auth_sessions_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_account_id"), "auth_sessions", ["account_id"])
    op.create_table(
        "classes",
        sa.Column("id", sa.String(length=21, collation="C"), nullable=False),
        sa.Column("teacher_id", sa.String(length=21, collation="C"), nullable=False),
        sa.Column("name", sa.String(length=40), nullable=False),
        sa.Column("grade", sa.SmallInteger(), nullable=False),
        sa.Column("invite_code", sa.String(length=6), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "invite_code ~ '^[ABCDEFGHJKLMNPQRSTUVWXYZ23456789]{6}$'",
            name=op.f("ck_classes_invite_code_format"),
        ),
        sa.CheckConstraint("name <> ''", name=op.f("ck_classes_name_not_empty")),
        sa.CheckConstraint("grade BETWEEN 1 AND 4", name=op.f("ck_classes_grade_range")),
        sa.ForeignKeyConstraint(
            ["teacher_id"], ["accounts.id"], name=op.f("fk_classes_teacher_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_classes")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_classes_invite_code")),
    )
    op.create_index(op.f("ix_classes_teacher_id"), "classes", ["teacher_id"])
    op.create_table(
        "families",
        sa.Column("id", sa.String(length=21, collation="C"), nullable=False),
        sa.Column("account_id", sa.String(length=21, collation="C"), nullable=False),
        sa.Column("entitlement", sa.Enum("free", "full", name="tier"), nullable=False),
        sa.Column("entitlement_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "entitlement = 'full' OR entitlement_expires_at IS NULL",
            name=op.f("ck_families_only_full_tier_expires"),
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_families_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_families")),
        sa.UniqueConstraint("account_id", name=op.f("uq_families_account_id")),
    )
    op.create_table(
        "reset_codes",
        sa.Column("account_id", sa.String(length=21, collation="C"), nullable=False),
        sa.Column("code_hash", sa.String(length=64), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_reset_codes_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_reset_codes")),
    )
    op.create_table(
        "assignments",
        sa.Column("id", sa.String(length=21, collation="C"), nullable=False),
        sa.Column("class_id", sa.String(length=21, collation="C"), nullable=False),
        sa.Column("topic_id", sa.String(length=80), nullable=False),
        sa.Column("difficulty", sa.SmallInteger(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("state", sa.Enum("open", "closed", name="assignment_state"), nullable=False),
        sa.Column(
            "statistics", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "state = 'closed' OR statistics IS NULL",
            name=op.f("ck_assignments_statistics_when_closed"),
        ),
        sa.CheckConstraint(
            "difficulty BETWEEN 1 AND 3", name=op.f("ck_assignments_difficulty_range")
        ),
        sa.ForeignKeyConstraint(
            ["class_id"], ["classes.id"], name=op.f("fk_assignments_class_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assignments")),
    )
    op.create_index(op.f("ix_assignments_class_id"), "assignments", ["class_id"])
    op.create_table(
        "deleted_profiles",
        sa.Column("family_id", sa.String(length=21, collation="C"), nullable=False),
        sa.Column("profile_id", sa.String(length=21, collation="C"), nullable=False),
        sa.ForeignKeyConstraint(
            ["family_id"],
            ["families.id"],
            name=op.f("fk_deleted_profiles_family_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("family_id", "profile_id", name=op.f("pk_deleted_profiles")),
    )
    op.create_table(
        "profiles",
        sa.Column("id", sa.String(length=21, collation="C"), nullable=False),
        sa.Column("family_id", sa.String(length=21, collation="C"), nullable=False),
        sa.Column("slot", sa.SmallInteger(), nullable=False),
        sa.Column("pseudonym", sa.Enum(*PSEUDONYMS, name="pseudonym"), nullable=False),
        sa.Column("avatar_id", sa.Enum(*ANIMALS.split(), name="avatar_id"), nullable=False),
        sa.Column("outfit_id", sa.Enum(*OUTFITS.split(), name="outfit_id"), nullable=False),
        sa.Column("grade", sa.SmallInteger(), nullable=False),
        sa.Column("default_difficulty", sa.SmallInteger(), nullable=False),
        sa.Column("calm_mode", sa.Boolean(), nullable=False),
        sa.Column("read_aloud", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "default_difficulty BETWEEN 1 AND 3", name=op.f("ck_profiles_default_difficulty_range")
        ),
        sa.CheckConstraint("grade BETWEEN 1 AND 4", name=op.f("ck_profiles_grade_range")),
        sa.CheckConstraint("slot >= 0 AND slot < 4", name=op.f("ck_profiles_slot_range")),
        sa.ForeignKeyConstraint(
            ["family_id"], ["families.id"], name=op.f("fk_profiles_family_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profiles")),
        sa.UniqueConstraint("family_id", "slot", name=op.f("uq_profiles_family_id_slot")),
    )
    op.create_table(
        "assignment_results",
        sa.Column("assignment_id", sa.String(length=21, collation="C"), nullable=False),
        sa.Column("profile_id", sa.String(length=21, collation="C"), nullable=False),
        sa.Column("set_id", sa.String(length=21, collation="C"), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("correct_ratio", sa.Double(), nullable=False),
        sa.CheckConstraint(
            "correct_ratio BETWEEN 0 AND 1", name=op.f("ck_assignment_results_correct_ratio_range")
        ),
        sa.ForeignKeyConstraint(
            ["assignment_id"],
            ["assignments.id"],
            name=op.f("fk_assignment_results_assignment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profiles.id"],
            name=op.f("fk_assignment_results_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("assignment_id", "profile_id", name=op.f("pk_assignment_results")),
    )
    op.create_index(op.f("ix_assignment_results_profile_id"), "assignment_results", ["profile_id"])
    op.create_table(
        "attempts",
        sa.Column("profile_id", sa.String(length=21, collation="C"), nullable=False),
        sa.Column("id", sa.String(length=21, collation="C"), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=True), nullable=False),
        sa.Column("exercise_id", sa.String(length=181), nullable=False),
        sa.Column("topic_id", sa.String(length=80), nullable=False),
        sa.Column("set_id", sa.String(length=21, collation="C"), nullable=False),
        sa.Column("set_index", sa.SmallInteger(), nullable=False),
        sa.Column("assignment_id", sa.String(length=21, collation="C"), nullable=True),
        sa.Column("is_review", sa.Boolean(), nullable=False),
        sa.Column("correct", sa.Boolean(), nullable=False),
        sa.Column("help_steps_used", sa.SmallInteger(), nullable=False),
        sa.Column("used_alt_route", sa.Boolean(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.CheckConstraint("help_steps_used >= 0", name=op.f("ck_attempts_help_steps_used_range")),
        sa.CheckConstraint(
            "set_index >= 0 AND set_index < 5", name=op.f("ck_attempts_set_index_range")
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("fk_attempts_profile_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("profile_id", "id", name=op.f("pk_attempts")),
    )
    op.create_index(
        op.f("ix_attempts_assignment_id_profile_id"),
        "attempts",
        ["assignment_id", "profile_id"],
        unique=False,
        postgresql_where=sa.text("assignment_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_attempts_profile_id_sequence_number"),
        "attempts",
        ["profile_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "memberships",
        sa.Column("id", sa.String(length=21, collation="C"), nullable=False),
        sa.Column("class_id", sa.String(length=21, collation="C"), nullable=False),
        sa.Column("profile_id", sa.String(length=21, collation="C"), nullable=False),
        sa.Column("pseudonym", sa.Enum(*PSEUDONYMS, name="pseudonym"), nullable=False),
        sa.Column("pseudonym_number", sa.Integer(), nullable=False),
        sa.Column("state", sa.Enum("active", "removed", name="membership_state"), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "pseudonym_number >= 1", name=op.f("ck_memberships_pseudonym_number_range")
        ),
        sa.ForeignKeyConstraint(
            ["class_id"], ["classes.id"], name=op.f("fk_memberships_class_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profiles.id"],
            name=op.f("fk_memberships_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
        sa.UniqueConstraint(
            "class_id",
            "pseudonym",
            "pseudonym_number",
            name=op.f("uq_memberships_class_id_pseudonym_pseudonym_number"),
        ),
        sa.UniqueConstraint(
            "profile_id", "class_id", name=op.f("uq_memberships_profile_id_class_id")
        ),
    )


def downgrade() -> None:
    op.execute(
        "DROP TABLE memberships, attempts, assignment_results, profiles, deleted_profiles, "
        "assignments, reset_codes, families, classes, auth_sessions, accounts"
    )
    op.execute(
        "DROP TYPE account_role, tier, assignment_state, membership_state, "
        "pseudonym, avatar_id, outfit_id"
    )
