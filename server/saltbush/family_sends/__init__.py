"""Emailing a plan to family members."""
