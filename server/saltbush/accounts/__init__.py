"""Users and their devices."""
