"""Rule-based question coach and interpretation generator."""
