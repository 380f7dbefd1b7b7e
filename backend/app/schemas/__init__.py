"""Request and response bodies. contracts/openapi.json is generated from them."""
