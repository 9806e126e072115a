from uuid import uuid4

from tests.helpers import get_error
from tests.photos.uploads import (
    JPEG,
    add_photo_record,
    add_uploaded_photo,
    download_photo,
    upload_photo,
)


def test_member_downloads_an_uploaded_photo(device, member_device):
    response = download_photo(member_device, add_uploaded_photo(device))

    assert (response.headers["Content-Type"], response.content) == ("image/jpeg", JPEG)


def test_download_is_not_cacheable(device):
    response = download_photo(device, add_uploaded_photo(device))

    assert response.headers["Cache-Control"] == "no-store"


def test_upload_reaches_a_device_that_already_has_the_record(device, member_device):
    photo_id = add_photo_record(device)
    member_device.pull_records()

    upload_photo(device, photo_id)

    assert member_device.pull_record("photo", photo_id)["isUploaded"] is True


def test_repeated_upload_succeeds_and_keeps_the_first_file(device):
    photo_id = add_uploaded_photo(device)

    assert upload_photo(device, photo_id, JPEG + b"\x00").status_code == 204
    assert download_photo(device, photo_id).content == JPEG


def test_upload_without_a_record_is_not_found(device):
    assert get_error(upload_photo(device, uuid4())) == (404, "photo_not_found")


def test_download_before_the_upload_is_not_found(device):
    assert get_error(download_photo(device, add_photo_record(device))) == (404, "photo_not_found")
