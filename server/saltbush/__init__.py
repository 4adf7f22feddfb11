"""The Saltbush API server."""
