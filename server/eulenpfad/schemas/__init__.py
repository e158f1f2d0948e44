"""Request and response bodies. OpenAPI component names omit the `Schema` suffix."""
