from pinroute.errors import NotFoundError, ServiceUnavailableError


class AddressNotFoundError(NotFoundError):
    code = "address_not_found"


class GeocoderUnavailableError(ServiceUnavailableError):
    code = "geocoder_unavailable"
