"""Turns typed text into a form and a span that templates can take unchanged."""
