from io import BytesIO

import pytest
from PIL import ExifTags, Image

from app.services.coaching.uploads import MAX_UPLOAD_BYTES
from tests.coaching.helpers import PDF, encode_image
from tests.helpers import get_error


@pytest.fixture
def list_files(settings):
    return lambda: [path for path in settings.upload_directory.rglob("*") if path.is_file()]


@pytest.fixture
def upload_and_download_photo(trainer, client):
    async def transfer(content):
        photo_url = (await trainer.upload_file("photo", content)).json()["photoUrl"]
        return await client.get(photo_url)

    return transfer


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_photo_loads_as_jpeg_without_a_token(upload_and_download_photo, image_format):
    response = await upload_and_download_photo(encode_image(image_format=image_format))

    assert response.headers["Content-Type"] == "image/jpeg"
    assert Image.open(BytesIO(response.content)).size == (512, 512)


async def test_photo_metadata_is_removed(upload_and_download_photo):
    exif = Image.Exif()
    exif[ExifTags.Base.Make] = "private"
    content = encode_image(exif=exif, comment="private", xmp=b"private")

    response = await upload_and_download_photo(content)

    assert (content.count(b"private"), response.content.count(b"private")) == (3, 0)


async def test_photo_orientation_is_applied(upload_and_download_photo):
    image = Image.new("L", (64, 64), "black")
    image.paste("white", (0, 32, 64, 64))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 3  # Rotated by 180 degrees.

    response = await upload_and_download_photo(encode_image(image, exif=exif))

    assert Image.open(BytesIO(response.content)).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("kind", "content"),
    [
        pytest.param("photo", b"", id="empty photo"),
        pytest.param("photo", PDF, id="PDF photo"),
        pytest.param("photo", encode_image()[:-30], id="truncated photo"),
        pytest.param("photo", encode_image(Image.new("1", (6000, 6000)), "PNG"), id="36 MP photo"),
        pytest.param("certificate", b"<html></html>", id="HTML certificate"),
    ],
)
async def test_unsupported_file_is_not_stored(trainer, list_files, kind, content):
    assert get_error(await trainer.upload_file(kind, content)) == (415, "unsupported_file")
    assert list_files() == []


@pytest.mark.parametrize("kind", ["photo", "certificate"])
async def test_oversized_upload_is_refused(trainer, kind):
    response = await trainer.upload_file(kind, encode_image() + bytes(MAX_UPLOAD_BYTES))

    assert get_error(response) == (413, "body_too_large")


@pytest.mark.parametrize("kind", ["photo", "certificate"])
async def test_upload_of_10_mb_is_accepted(trainer, kind):
    response = await trainer.upload_file(kind, encode_image().ljust(10_000_000, b"\0"))

    assert response.status_code == 200


@pytest.mark.parametrize("kind", ["photo", "certificate"])
async def test_replaced_file_is_deleted(trainer, list_files, kind):
    await trainer.upload_file(kind, encode_image())
    await trainer.upload_file(kind, encode_image())

    assert len(list_files()) == 1


async def test_deleted_photo_has_no_file_or_url(trainer, client, list_files):
    photo_url = (await trainer.upload_file("photo", encode_image())).json()["photoUrl"]

    await trainer.client.delete("/trainer-profile/photo")

    assert list_files() == []
    assert (await client.get(photo_url)).status_code == 404


async def test_client_file_name_does_not_affect_the_path(trainer, settings, list_files):
    await trainer.upload_file("certificate", PDF, file_name="../certificate.html")

    [path] = list_files()

    assert (path.parent, path.suffix) == (settings.upload_directory / trainer.id, ".pdf")


async def test_photo_route_does_not_serve_the_certificate(trainer, client, list_files):
    await trainer.upload_file("certificate", encode_image())

    response = await client.get(f"/trainers/{trainer.id}/photos/{list_files()[0].name}")

    assert response.status_code == 404
