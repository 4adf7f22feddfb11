"""Town and suburb search on bundled data."""
