"""Writes the zip file that the app downloads, and reads the one that an operator uploads."""

import io
import zipfile
import zlib
from collections.abc import Mapping
from pathlib import PurePosixPath
from typing import IO

from eulenpfad.publishing.sources import (
    AUDIO_DIRECTORY,
    DOCUMENT_FILE,
    InvalidPackError,
    PackSource,
    read_pack_source,
)

MAX_UNCOMPRESSED_BYTES = 60_000_000
# zipfile limits the output of a single read only for these methods.
COMPRESSION_METHODS = {zipfile.ZIP_STORED, zipfile.ZIP_DEFLATED}
# RuntimeError covers encrypted entries and unsupported zip features.
ZIP_ERRORS = (zipfile.BadZipFile, zlib.error, EOFError, RuntimeError, ValueError)
UNIX_SYSTEM = 3
REGULAR_FILE_ATTRIBUTES = 0o100644 << 16


def build_entry(name: str) -> zipfile.ZipInfo:
    """Return an entry whose metadata depends on neither the time nor the operating system."""
    entry = zipfile.ZipInfo(name, date_time=(1980, 1, 1, 0, 0, 0))
    entry.compress_type = zipfile.ZIP_DEFLATED
    entry.create_system = UNIX_SYSTEM
    entry.external_attr = REGULAR_FILE_ATTRIBUTES
    return entry


def build_archive(document: bytes, audio: Mapping[str, bytes]) -> bytes:
    """Return a zip file that is identical for equal arguments."""
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w") as archive:
        archive.writestr(build_entry(DOCUMENT_FILE), document)
        for name, data in sorted(audio.items()):
            archive.writestr(build_entry(f"{AUDIO_DIRECTORY}/{name}"), data)
    return buffer.getvalue()


def check_entries(entries: list[zipfile.ZipInfo]) -> None:
    if sum(entry.file_size for entry in entries) > MAX_UNCOMPRESSED_BYTES:
        raise InvalidPackError(f"the uncompressed size exceeds {MAX_UNCOMPRESSED_BYTES} bytes")
    if any(entry.compress_type not in COMPRESSION_METHODS for entry in entries):
        raise InvalidPackError("the compression method must be store or deflate")


def find_pack_directory(archive: zipfile.ZipFile) -> zipfile.Path:
    """Accept a zip of the pack's directory as well as a zip of that directory's contents."""
    names = [name for name in archive.namelist() if PurePosixPath(name).name == DOCUMENT_FILE]
    if len(names) != 1:
        raise InvalidPackError(f"expected one {DOCUMENT_FILE}, found {len(names)}")
    return zipfile.Path(archive, names[0].removesuffix(DOCUMENT_FILE))


def read_uploaded_archive(file: IO[bytes]) -> PackSource:
    """Extract a built pack into memory, so that no entry name becomes a path on disk."""
    try:
        with zipfile.ZipFile(file) as archive:
            check_entries(archive.infolist())
            return read_pack_source(find_pack_directory(archive))
    except ZIP_ERRORS as error:
        raise InvalidPackError(f"the zip file is unreadable: {error}") from None
