"""Token signing and sign-in code hashing, without I/O."""
