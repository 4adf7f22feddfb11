"""The forms of the admin, with their validation rules."""
