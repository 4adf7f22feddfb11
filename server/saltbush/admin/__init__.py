"""The content admin for editors."""
