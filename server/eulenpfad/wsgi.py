"""The production entry for gunicorn, the `flask` command and Celery."""

from eulenpfad.production import create_production_app

app = create_production_app()
celery = app.extensions["celery"]
