import secrets
from pathlib import Path


def write_file_atomically(path: Path, data: bytes) -> None:
    """Write a temporary file and rename it, so that `path` never holds partial data."""
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f"{secrets.token_hex(8)}.tmp")
    try:
        temporary_path.write_bytes(data)
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
