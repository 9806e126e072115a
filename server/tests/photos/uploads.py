from uuid import uuid4

from tests.sync.ops import build_create

# A gray image of 1 by 1 pixel.
JPEG = bytes.fromhex(
    "ffd8"
    f"ffdb004300{'01' * 64}"
    "ffc0000b080001000101011100"
    f"ffc400140001{'00' * 16}"
    f"ffc400141001{'00' * 16}"
    "ffda0008010100003f003f"
    "ffd9"
)


def add_visit(device):
    device.push_ops(build_create("contact", "dana"), build_create("activity", "visit"))


def add_photo_record(device, **fields):
    photo_id = str(uuid4())
    device.push_ops(build_create("photo", photo_id, **fields))
    return photo_id


def add_uploaded_photo(device, **fields):
    photo_id = add_photo_record(device, **fields)
    upload_photo(device, photo_id).raise_for_status()
    return photo_id


def build_files(content=JPEG):
    return {"file": ("photo.jpg", content, "image/jpeg")}


def upload_photo(device, photo_id, content=JPEG):
    url = f"/workspaces/{device.workspace_id}/photos/{photo_id}"
    return device.client.put(url, files=build_files(content), headers=device.account.headers)


def download_photo(device, photo_id):
    url = f"/workspaces/{device.workspace_id}/photos/{photo_id}"
    return device.client.get(url, headers=device.account.headers)
