"""Schemathesis sends generated valid and invalid requests to every operation of the running server."""

import asyncio
import secrets
from collections import defaultdict

import httpx
import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from tests.support.api import get_token, push_records, sign_in
from tests.support.records import build_interpretation, build_reading, build_tombstone

schema = schemathesis.pytest.from_fixture("served_schema")


@pytest.fixture
def served_schema(server):
    return schemathesis.openapi.from_url(f"{server.base_url}/openapi.json")


@pytest.fixture
def tokens_by_operation(server, smtp_peer):
    """Each operation gets its own account with records, because two operations revoke their token."""

    async def create_account():
        async with httpx.AsyncClient(base_url=server.base_url, timeout=30, trust_env=False) as client:
            await sign_in(client, smtp_peer, f"{secrets.token_hex(8)}@example.com")
            reading = build_reading(interpretations=[build_interpretation()], reviewDate="2027-02-09")
            await push_records(client, reading, build_tombstone(id="deleted"))
            return get_token(client)

    return defaultdict(lambda: asyncio.run(create_account()))


@schema.parametrize()
@settings(max_examples=20, deadline=None, derandomize=True, suppress_health_check=list(HealthCheck))
def test_operation_returns_only_documented_responses(case, tokens_by_operation):
    response = case.call(headers={"Authorization": f"Bearer {tokens_by_operation[case.operation.label]}"})

    assert response.status_code < 500
    case.validate_response(response, checks=[status_code_conformance, response_schema_conformance])
