"""Sign-in codes, sessions and request authentication."""
