"""Create pack versions."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"

SUBJECTS = (
    "mathematics",
    "german",
    "generalStudies",
    "english",
    "music",
    "art",
    "physicalEducation",
    "religionEthics",
)


def upgrade() -> None:
    op.create_table(
        "pack_versions",
        sa.Column("id", sa.String(length=80), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("is_single_topic", sa.Boolean(), nullable=False),
        sa.Column("subject", sa.Enum(*SUBJECTS, name="subject"), nullable=False),
        sa.Column("grade", sa.SmallInteger(), nullable=False),
        sa.Column("tier", postgresql.ENUM(name="tier", create_type=False), nullable=False),
        sa.Column("has_speech", sa.Boolean(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.String(length=64), nullable=False),
        sa.Column("document_sha256", sa.String(length=64), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("superseded_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("version >= 1", name=op.f("ck_pack_versions_version_range")),
        sa.CheckConstraint("grade BETWEEN 1 AND 4", name=op.f("ck_pack_versions_grade_range")),
        sa.PrimaryKeyConstraint("id", "version", name=op.f("pk_pack_versions")),
    )


def downgrade() -> None:
    op.drop_table("pack_versions")
    op.execute("DROP TYPE subject")
