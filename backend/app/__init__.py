"""Sixfold's API: sign-in, sync, the question coach and interpretations."""
