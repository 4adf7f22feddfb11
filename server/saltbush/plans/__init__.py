"""Plan storage and sync."""
