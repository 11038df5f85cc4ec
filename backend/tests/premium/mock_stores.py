"""In-process mocks of the App Store Server API and the Google Play Developer API."""

import json
from dataclasses import dataclass, field
from datetime import datetime
from urllib.parse import parse_qs, unquote
from uuid import UUID, uuid4

import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from httpx import Response

from tests.premium.certificates import CertificateChain, encode_private_key
from tests.premium.helpers import MONTHLY, NEXT_MONTH, YESTERDAY, create_receipt

APP_ID = "app.ringside"
SERVICE_ACCOUNT_KEY = rsa.generate_private_key(65537, 2048)


@dataclass
class Subscription:
    """`extra_fields` are merged into Apple's transaction or Google's subscription resource."""

    state: str = "ACTIVE"
    product_id: str = MONTHLY
    expires_at: datetime = NEXT_MONTH
    account_id: UUID | None = None
    extra_fields: dict = field(default_factory=dict)
    id: str = field(default_factory=lambda: uuid4().hex)
    receipt: dict = field(init=False)


class MockStore:
    def __init__(self):
        self.subscriptions = {}
        self.requests = []
        # An async function that receives each API response and returns the one to send.
        self.interceptor = None

    def create_subscription(self, **fields):
        subscription = Subscription(**fields)
        subscription.receipt = create_receipt(self.name, self.create_token(subscription))
        self.subscriptions[subscription.id] = subscription
        return subscription

    def override_response(self, status_code, **content):
        async def replace_response(_):
            return Response(status_code, **content)

        self.interceptor = replace_response

    def run_before_next_response(self, action):
        """Awaits `action` after the next response is built and before it is delivered."""

        async def delay_response(response):
            self.interceptor = None
            await action()
            return response

        self.interceptor = delay_response

    async def handle_request(self, request):
        self.requests.append(request)
        response = self.create_response(request)
        return await self.interceptor(response) if self.interceptor else response


def convert_to_ms(instant):
    return int(instant.timestamp() * 1000)


class MockAppStore(MockStore):
    name = "apple"
    states = ("ACTIVE", "EXPIRED", "BILLING_RETRY", "GRACE_PERIOD", "REVOKED")

    def __init__(self, directory):
        super().__init__()
        self.chain = CertificateChain()
        self.api_key = ec.generate_private_key(ec.SECP256R1())
        self.ocsp_status_code = 200
        (directory / "key.p8").write_text(encode_private_key(self.api_key))
        (directory / "root.cer").write_bytes(self.chain.root.der)
        self.environment_variables = {
            "APP_STORE_BUNDLE_ID": APP_ID,
            "APP_STORE_APPLE_ID": "1234567890",
            "APP_STORE_ISSUER_ID": "issuer",
            "APP_STORE_KEY_ID": "key",
            "APP_STORE_PRIVATE_KEY_PATH": str(directory / "key.p8"),
            "APP_STORE_ROOT_CERTIFICATE_PATH": str(directory / "root.cer"),
        }

    def create_token(self, subscription):
        transaction = {
            "originalTransactionId": subscription.id,
            "bundleId": APP_ID,
            "environment": "Production",
            "productId": subscription.product_id,
            "expiresDate": convert_to_ms(subscription.expires_at),
        }
        if subscription.account_id:
            transaction["appAccountToken"] = str(subscription.account_id).upper()
        return self.chain.sign_payload(transaction | subscription.extra_fields)

    def refund_subscription(self, subscription):
        subscription.state = "REVOKED"
        subscription.extra_fields["revocationDate"] = convert_to_ms(YESTERDAY)

    def handle_ocsp_request(self, _url, *, data, **_):
        return Response(self.ocsp_status_code, content=self.chain.create_ocsp_response(data))

    def create_response(self, request):
        jwt.decode(
            request.headers["Authorization"].removeprefix("Bearer "),
            jwt.Key.load(self.api_key.public_key(), "ES256"),
            algorithms=["ES256"],
            audience="appstoreconnect-v1",
            issuer="issuer",
        )
        environment = "Sandbox" if "sandbox" in request.url.host else "Production"
        item = self.subscriptions.get(request.url.path.removeprefix("/inApps/v1/subscriptions/"))
        if item is None or item.extra_fields.get("environment", "Production") != environment:
            return Response(404, json={"errorCode": 4040010, "errorMessage": "Not found"})
        renewal = {
            "environment": environment,
            "gracePeriodExpiresDate": convert_to_ms(NEXT_MONTH),
        }
        transaction = {
            "originalTransactionId": item.id,
            "status": self.states.index(item.state) + 1,
            "signedTransactionInfo": self.create_token(item),
            "signedRenewalInfo": self.chain.sign_payload(renewal),
        }
        return Response(200, json={"data": [{"lastTransactions": [transaction]}]})


class MockGooglePlay(MockStore):
    name = "google"

    def __init__(self, directory):
        super().__init__()
        self.access_tokens = []
        self.acknowledged_ids = set()
        self.oauth_status_code = 200
        self.is_acknowledgement_failing = False
        key = {
            "client_email": "server@example.com",
            "private_key": encode_private_key(SERVICE_ACCOUNT_KEY),
            "private_key_id": "key",
        }
        (directory / "service-account.json").write_text(json.dumps(key))
        self.environment_variables = {
            "GOOGLE_PLAY_PACKAGE_NAME": APP_ID,
            "GOOGLE_PLAY_SERVICE_ACCOUNT_PATH": str(directory / "service-account.json"),
        }

    def create_token(self, subscription):
        return subscription.id

    def refund_subscription(self, subscription):
        subscription.state, subscription.expires_at = "EXPIRED", YESTERDAY

    async def handle_oauth_request(self, request):
        form = parse_qs(request.content.decode())
        claims = jwt.decode(
            form["assertion"][0],
            jwt.Key.load(SERVICE_ACCOUNT_KEY.public_key(), "RS256"),
            algorithms=["RS256"],
            audience=str(request.url),
            issuer="server@example.com",
        )
        assert form["grant_type"] == ["urn:ietf:params:oauth:grant-type:jwt-bearer"]
        assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
        self.access_tokens.append(uuid4().hex)
        grant = {"access_token": self.access_tokens[-1], "expires_in": 3599}
        return Response(self.oauth_status_code, json=grant)

    def create_response(self, request):
        if request.headers["Authorization"].removeprefix("Bearer ") not in self.access_tokens:
            return Response(401)
        prefix = f"/androidpublisher/v3/applications/{APP_ID}/purchases/"
        match request.method, request.url.raw_path.decode().removeprefix(prefix).split("/"):
            case "GET", ["subscriptionsv2", "tokens", token] if (
                unquote(token) in self.subscriptions
            ):
                return Response(200, json=self.create_resource(self.subscriptions[unquote(token)]))
            case "POST", ["subscriptions", _, "tokens", token] if token.endswith(":acknowledge"):
                if self.is_acknowledgement_failing:
                    return Response(503)
                self.acknowledged_ids.add(unquote(token.removesuffix(":acknowledge")))
                return Response(204)
        return Response(404)

    def create_resource(self, item):
        acknowledgement = "ACKNOWLEDGED" if item.id in self.acknowledged_ids else "PENDING"
        resource = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{item.state}",
            "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement}",
            "lineItems": [
                {"productId": item.product_id, "expiryTime": item.expires_at.isoformat()}
            ],
        }
        if item.account_id:
            identifiers = {"obfuscatedExternalAccountId": str(item.account_id)}
            resource["externalAccountIdentifiers"] = identifiers
        return resource | item.extra_fields
