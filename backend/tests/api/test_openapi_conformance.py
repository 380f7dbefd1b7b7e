"""Schemathesis sends generated valid and invalid requests to every operation of the running server."""

import asyncio
import secrets

import httpx
import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from dev.export_openapi import create_openapi_document
from tests.support.api import push_records, sign_in
from tests.support.records import build_interpretation, build_reading, build_tombstone

schema = schemathesis.openapi.from_dict(create_openapi_document())


@pytest.fixture
def authorization(server, smtp_peer):
    """The Authorization header of a new account with records, so that responses have content to check."""

    async def create_account():
        async with httpx.AsyncClient(base_url=server.base_url, trust_env=False) as client:
            await sign_in(client, smtp_peer, f"{secrets.token_hex(8)}@example.com")
            reading = build_reading(interpretations=[build_interpretation()], reviewDate="2027-02-09")
            await push_records(client, reading, build_tombstone(id="deleted"))
            return client.headers["Authorization"]

    return asyncio.run(create_account())


@schema.parametrize()
@settings(max_examples=20, deadline=None, derandomize=True, suppress_health_check=list(HealthCheck))
def test_operation_returns_only_documented_responses(case, server, authorization):
    response = case.call(base_url=server.base_url, headers={"Authorization": authorization})

    assert response.status_code < 500
    case.validate_response(response, checks=[status_code_conformance, response_schema_conformance])
