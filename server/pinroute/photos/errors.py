from http import HTTPStatus

from pinroute.errors import ApiError, ConflictError, NotFoundError


class PhotoNotFoundError(NotFoundError):
    code = "photo_not_found"


class InvalidPhotoError(ApiError):
    status_code = HTTPStatus.UNSUPPORTED_MEDIA_TYPE
    code = "invalid_photo"


class PhotoTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "photo_too_large"


class TooManyPhotosError(ConflictError):
    code = "too_many_photos"


class PhotoStorageFullError(ConflictError):
    code = "photo_storage_full"
