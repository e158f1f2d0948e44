"""Live updates. Each socket joins the room named after its session id."""
