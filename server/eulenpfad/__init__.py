"""The Eulenpfad server. `eulenpfad.factory.create_app` builds the application."""
