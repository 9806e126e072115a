import pytest

from tests.helpers import get_error
from tests.photos.uploads import (
    JPEG,
    add_photo_record,
    add_uploaded_photo,
    add_visit,
    download_photo,
    upload_photo,
)
from tests.sync.device import Device
from tests.sync.ops import build_create, build_delete

INVALID_CONTENTS = {
    "empty": b"",
    "PNG": b"\x89PNG\r\n\x1a\n",
    "SVG": b"<svg xmlns='http://www.w3.org/2000/svg'/>",
    "text between JPEG markers": b"\xff\xd8\xff<html></html>\xff\xd9",
    "scan without a frame": b"\xff\xd8\xff\xda\x00\x02\xff\xd9",
    "truncated header": JPEG[:40],
    "truncated scan": JPEG[:-2],
}


def upload_new_photo(device, content=JPEG, **fields):
    return upload_photo(device, add_photo_record(device, **fields), content)


@pytest.mark.parametrize("content", INVALID_CONTENTS.values(), ids=list(INVALID_CONTENTS))
def test_type_is_checked_by_content(device, content):
    assert get_error(upload_new_photo(device, content)) == (415, "invalid_photo")


def test_photo_of_the_maximum_size_is_accepted(device, settings):
    assert upload_new_photo(device, JPEG.ljust(settings.max_photo_bytes)).is_success


def test_photo_above_the_maximum_size_is_refused(device, settings):
    response = upload_new_photo(device, JPEG.ljust(settings.max_photo_bytes + 1))

    assert get_error(response) == (413, "photo_too_large")


def test_full_activity_refuses_a_photo(device, settings):
    settings.max_photos_per_activity = 1
    add_uploaded_photo(device)

    assert get_error(upload_new_photo(device)) == (409, "too_many_photos")


def test_full_activity_does_not_limit_another(device, settings):
    settings.max_photos_per_activity = 1
    add_uploaded_photo(device)
    device.push_ops(build_create("activity", "meeting"))

    assert upload_new_photo(device, activityId="meeting").is_success


def test_deleted_photo_does_not_count_towards_its_activity(device, settings):
    settings.max_photos_per_activity = 1
    device.push_ops(build_delete("photo", add_uploaded_photo(device)))

    assert upload_new_photo(device).is_success


def test_full_workspace_refuses_a_photo(device, settings):
    settings.max_workspace_photo_bytes = len(JPEG)
    add_uploaded_photo(device)

    assert get_error(upload_new_photo(device)) == (409, "photo_storage_full")


def test_full_workspace_does_not_limit_another(device, settings, outsider, other_workspace):
    settings.max_workspace_photo_bytes = len(JPEG)
    other_device = Device(device.client, outsider, other_workspace)
    add_visit(other_device)
    add_uploaded_photo(other_device)

    assert upload_new_photo(device).is_success


def test_uploads_are_rate_limited(device, settings):
    settings.photo_upload_rate_limit = "1/hour"
    add_uploaded_photo(device)

    assert get_error(upload_new_photo(device)) == (429, "rate_limited")


def test_downloads_are_rate_limited(device, settings):
    settings.photo_download_rate_limit = "1/hour"
    photo_id = add_uploaded_photo(device)
    download_photo(device, photo_id)

    assert get_error(download_photo(device, photo_id)) == (429, "rate_limited")
