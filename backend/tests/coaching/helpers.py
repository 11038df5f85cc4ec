import json
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from io import BytesIO
from uuid import uuid4

from httpx import AsyncClient
from PIL import Image

from app.models.account import Account

TODAY = datetime.now(UTC).date()
WEEK_START = TODAY - timedelta(days=TODAY.weekday())
PDF = b"%PDF-1.7\n%%EOF"
PROFILE = {
    "displayName": "Maya Okafor",
    "specialties": ["strength"],
    "languages": ["en"],
    "bio": "Strength coach.",
    "priceNote": "$35 a session",
    "isAcceptingClients": True,
    "certification": {"issuer": "NSCA", "number": "123", "expiresOn": "2999-01-01"},
}
SLEEP = {"dayCount": 5, "averageMinutes": 411, "averageEfficiencyPct": 91}
WORKOUTS = {"dayCount": 3, "workoutCount": 3, "totalMinutes": 138, "averageRpe": 7.3}


@dataclass
class User:
    account: Account
    client: AsyncClient

    @property
    def id(self):
        return str(self.account.id)

    @property
    def token(self):
        return self.client.headers["Authorization"].removeprefix("Bearer ")

    async def get_json(self, path, **parameters):
        return (await self.client.get(path, params=parameters)).raise_for_status().json()

    async def send_json(self, method, path, body):
        # json.dumps encodes lone surrogates and NaN, which httpx's encoder rejects.
        headers = {"Content-Type": "application/json"}
        return await self.client.request(method, path, content=json.dumps(body), headers=headers)

    async def edit_profile(self, **changes):
        profile = await self.get_json("/trainer-profile")
        body = {name: profile[name] for name in PROFILE} | changes
        return await self.send_json("PUT", "/trainer-profile", body)

    async def upload_file(self, kind, content, file_name="upload"):
        return await self.client.put(
            f"/trainer-profile/{kind}", files={"file": (file_name, content)}
        )

    async def list_trainer_names(self, **parameters):
        page = await self.get_json("/trainers", **parameters)
        return [item["displayName"] for item in page["items"]]

    async def rate_trainer(self, trainer, stars):
        return await self.send_json("PUT", f"/trainers/{trainer.id}/rating", {"stars": stars})

    async def request_connection(self, trainer, **fields):
        return await self.send_json("POST", "/connections", {"trainerId": trainer.id} | fields)

    async def apply_action(self, connection_id, action):
        return await self.send_json("PATCH", f"/connections/{connection_id}", {"action": action})

    async def set_sharing(self, connection_id, **sharing):
        return await self.send_json("PATCH", f"/connections/{connection_id}", {"sharing": sharing})

    async def send_message(self, connection_id, body="Hello", **fields):
        message = {"clientId": str(uuid4()), "kind": "text", "body": body} | fields
        return await self.send_json("POST", f"/connections/{connection_id}/messages", message)

    async def list_messages(self, connection_id, **parameters):
        page = await self.get_json(f"/connections/{connection_id}/messages", **parameters)
        return page["items"]

    async def mark_read(self, connection_id, seq):
        return await self.send_json(
            "PUT", f"/connections/{connection_id}/read-cursor", {"seq": seq}
        )

    async def upload_summary(self, connection_id, week_start=WEEK_START, **categories):
        return await self.send_json("PUT", f"/summaries/{connection_id}/{week_start}", categories)

    async def block_user(self, other):
        return await self.client.put(f"/blocks/{other.id}")

    async def report_user(self, other, **fields):
        body = {"accountId": other.id, "reason": "spam"} | fields
        return await self.send_json("POST", "/reports", body)


async def create_connection(member, trainer):
    connection_id = (await member.request_connection(trainer)).json()["id"]
    (await trainer.apply_action(connection_id, "accept")).raise_for_status()
    return connection_id


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (64, 64), "red")).save(output, image_format, **options)
    return output.getvalue()
