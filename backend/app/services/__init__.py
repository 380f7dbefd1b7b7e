"""Business rules and their queries. A service that a router calls commits its own transaction."""
