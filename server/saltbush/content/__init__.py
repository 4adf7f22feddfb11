"""Seasonal reminders and articles."""
