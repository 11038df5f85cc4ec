"""Validates and stores trainers' files, in one directory per account."""

import asyncio
import shutil
from contextlib import suppress
from io import BytesIO
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from PIL import Image, ImageOps

from app.config import Settings
from app.errors import ApiError

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MAX_DECODED_PIXELS = 25_000_000
PHOTO_FORMATS = ("JPEG", "PNG", "WEBP")
PHOTO_SIZE = (512, 512)
CERTIFICATE_SIGNATURES = {b"%PDF-": ".pdf", b"\xff\xd8\xff": ".jpg", b"\x89PNG\r\n\x1a\n": ".png"}


class UnsupportedFileError(ApiError):
    status_code = 415
    code = "unsupported_file"


def get_account_directory(settings: Settings, account_id: UUID) -> Path:
    return settings.upload_directory / str(account_id)


def build_photo_url(trainer_id: UUID, file_name: str | None) -> str | None:
    return f"/trainers/{trainer_id}/photos/{file_name}" if file_name else None


def encode_photo(content: bytes) -> bytes:
    """Returns an upright, square JPEG. Only the pixels are copied, so no metadata survives."""
    try:
        with Image.open(BytesIO(content), formats=PHOTO_FORMATS) as source:
            source.draft(None, PHOTO_SIZE)
            if source.width * source.height > MAX_DECODED_PIXELS:
                raise UnsupportedFileError(f"file must have at most {MAX_DECODED_PIXELS} pixels")
            pixels = ImageOps.fit(ImageOps.exif_transpose(source).convert("RGBA"), PHOTO_SIZE)
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise UnsupportedFileError("file must be a valid JPEG, PNG or WebP image") from error

    photo = Image.new("RGB", PHOTO_SIZE, "white")
    photo.paste(pixels, mask=pixels)
    output = BytesIO()
    photo.save(output, "JPEG", quality=85)
    return output.getvalue()


def detect_certificate_suffix(content: bytes) -> str:
    for signature, suffix in CERTIFICATE_SIGNATURES.items():
        if content.startswith(signature):
            return suffix
    raise UnsupportedFileError("file must be a PDF, JPEG or PNG")


async def write_upload(settings: Settings, account_id: UUID, *, content: bytes, suffix: str) -> str:
    """Returns the random name of the new file."""
    directory = get_account_directory(settings, account_id)
    file_name = f"{uuid4().hex}{suffix}"
    await aiofiles.os.makedirs(directory, mode=0o700, exist_ok=True)
    async with aiofiles.open(directory / file_name, "wb") as file:
        await file.write(content)
    return file_name


async def delete_upload(settings: Settings, account_id: UUID, *, file_name: str) -> None:
    with suppress(FileNotFoundError):
        await aiofiles.os.remove(get_account_directory(settings, account_id) / file_name)


async def delete_account_directory(settings: Settings, account_id: UUID) -> None:
    with suppress(FileNotFoundError):
        await asyncio.to_thread(shutil.rmtree, get_account_directory(settings, account_id))
