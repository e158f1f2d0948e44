"""Operator commands of the `flask` command line."""

from flask import Flask

from eulenpfad.commands.entitlements import entitlement_group
from eulenpfad.commands.packs import pack_group


def register_commands(app: Flask) -> None:
    app.cli.add_command(entitlement_group)
    app.cli.add_command(pack_group)
