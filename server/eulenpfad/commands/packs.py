from pathlib import Path

import click
from flask.cli import AppGroup

from eulenpfad.database import db
from eulenpfad.publishing.sources import InvalidPackError, PackSource, read_pack_source
from eulenpfad.services import publications

pack_group = AppGroup("pack", help="Publish content packs.")


def read_directory(directory: Path) -> PackSource:
    try:
        return read_pack_source(directory)
    except InvalidPackError as error:
        raise click.ClickException(f"{directory} is not a built pack: {error}") from None


def publish_with_progress(source: PackSource) -> None:
    with click.progressbar(length=len(source.speech), label=source.document.id) as progress_bar:
        pack = publications.publish_pack(source, on_clip_loaded=lambda: progress_bar.update(1))
    db.session.commit()
    click.echo(
        f"{pack.id} is at version {pack.version}: {pack.size_bytes / 1e6:.1f} MB, "
        f"{len(source.speech)} speech clips at {source.bitrate_kbps} kbit/s."
    )


@pack_group.command("publish")
@click.argument(
    "directories",
    nargs=-1,
    required=True,
    type=click.Path(exists=True, file_okay=False, path_type=Path),
)
def publish_packs(directories: tuple[Path, ...]) -> None:
    """Render the speech of built packs and publish them. Unchanged packs keep their version."""
    sources = [read_directory(directory) for directory in directories]
    for source in sources:
        publish_with_progress(source)
