"""Routes, which translate HTTP and delegate to a service."""
