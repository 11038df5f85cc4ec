"""Requests generated from openapi.json: valid ones, and ones with a value replaced by a bad one."""

import json
from itertools import product
from urllib.parse import quote, urlencode

import pytest
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema

from app.main import create_api
from dev.export_openapi import OPENAPI_PATH
from tests.coaching.helpers import PDF, WEEK_START, create_connection, encode_image

DOCUMENT = json.loads(OPENAPI_PATH.read_text())
OPERATIONS = [(method, path) for path, item in DOCUMENT["paths"].items() for method in item]
BAD_VALUES = st.sampled_from(
    [None, True, -1, 2**31, 2**63, 1e308, float("nan"), "", "\x00", "\ud800", "%_\\", [], {}]
)


def inline_references(node):
    if isinstance(node, list):
        return [inline_references(item) for item in node]
    if not isinstance(node, dict):
        return node
    if "$ref" in node:
        return inline_references(DOCUMENT["components"]["schemas"][node["$ref"].split("/")[-1]])
    return {key: inline_references(value) for key, value in node.items()}


@st.composite
def corrupt_value(draw, value):
    """Replaces one leaf of `value`."""
    if not value or not isinstance(value, dict | list):
        return draw(BAD_VALUES)
    key = draw(st.sampled_from(sorted(value) if isinstance(value, dict) else range(len(value))))
    corrupted = value.copy()
    corrupted[key] = draw(corrupt_value(value[key]))
    return corrupted


def create_request_strategy(operation, known_values):
    known_ids = [value for name, value in known_values.items() if name.endswith("_id")]
    formats = {"uuid": st.sampled_from(known_ids) | st.uuids().map(str)}
    path, required_query, optional_query = {}, {}, {}
    for parameter in operation.get("parameters", []):
        name, values = parameter["name"], from_schema(parameter["schema"], custom_formats=formats)
        if parameter["in"] == "path":
            path[name] = values
        else:
            (required_query if parameter["required"] else optional_query)[name] = values

    parts = {}
    if path:
        parts["path"] = st.fixed_dictionaries(path)
    if required_query or optional_query:
        parts["query"] = st.fixed_dictionaries(required_query, optional=optional_query)
    content = operation.get("requestBody", {}).get("content", {})
    if "application/json" in content:
        parts["json"] = from_schema(content["application/json"]["schema"], custom_formats=formats)
    if "multipart/form-data" in content:
        parts["file"] = st.sampled_from([PDF, encode_image(), encode_image()[:200]]) | st.binary()
    return st.fixed_dictionaries(parts)


@st.composite
def derive_variants(draw, request, known_values):
    """Returns `request`, the same with existing ids in its path, and that with one bad value."""
    known_path = {name: known_values[name] for name in request.get("path", ())}
    known_request = request | {"path": known_path}
    corrupted_requests = [
        known_request | {part: draw(corrupt_value(known_request[part]))}
        for part in ("path", "query", "json")
        if known_request.get(part)
    ]
    return [*([request] if known_path else []), known_request, *corrupted_requests]


def build_url(path, request):
    segments = {
        name: quote(str(value), safe="", errors="surrogatepass")
        for name, value in request.get("path", {}).items()
    }
    pairs = [(name, value) for name, value in request.get("query", {}).items() if value is not None]
    return f"{path.format(**segments)}?{urlencode(pairs, errors='surrogatepass')}"


def build_body_options(request):
    if "file" in request:
        return {"files": {"file": request["file"]}}
    if "json" in request:
        headers = {"Content-Type": "application/json"}
        return {"content": json.dumps(request["json"]), "headers": headers}
    return {}


@pytest.fixture
async def scenario(create_member, create_trainer, client):
    """Returns the clients of a member, a trainer and no account, and values that exist for them."""
    member, trainer, other_trainer = (
        await create_member(),
        await create_trainer(),
        await create_trainer(),
    )
    connection_id = await create_connection(member, trainer)
    categories = dict.fromkeys(["sleep", "recovery", "activity", "workouts"], True)
    await member.set_sharing(connection_id, **categories)
    await member.send_message(connection_id)
    profile = (await trainer.upload_file("photo", encode_image())).json()
    known_values = {
        "connection_id": connection_id,
        "trainer_id": trainer.id,
        "account_id": trainer.id,
        "member_id": member.id,
        "other_trainer_id": other_trainer.id,
        "week_start": str(WEEK_START),
        "file_name": profile["photoUrl"].split("/")[-1],
    }
    return [member.client, trainer.client, client], known_values


@pytest.fixture
def request_strategy(method, path, scenario):
    _, known_values = scenario
    return create_request_strategy(inline_references(DOCUMENT["paths"][path][method]), known_values)


def test_openapi_file_is_current():
    assert create_api().openapi() == DOCUMENT


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
@hypothesis_settings(
    max_examples=20,
    derandomize=True,
    deadline=None,
    # Requests change the database, so a failure cannot be replayed for shrinking.
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
@given(data=st.data())
async def test_generated_request_causes_no_server_error(
    method, path, scenario, request_strategy, data
):
    clients, known_values = scenario
    requests = data.draw(derive_variants(data.draw(request_strategy), known_values))

    for request, client in product(requests, clients):
        url, options = build_url(path, request), build_body_options(request)
        response = await client.request(method, url, **options)

        assert not response.is_server_error, response.text
