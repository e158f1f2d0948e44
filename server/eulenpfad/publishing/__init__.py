"""Reads built packs, renders their speech and writes zip files, without Flask or the database."""
