"""The production entry: `uvicorn --factory pinroute.main:create_production_app`."""

from fastapi import FastAPI

from pinroute.app import create_app
from pinroute.garbage_collection import freeze_startup_objects
from pinroute.geocoding.nominatim import NominatimGeocoder
from pinroute.mail.smtp import SmtpMailer
from pinroute.routing.osrm import OsrmRouter
from pinroute.settings import ProductionSettings, SmtpSettings


def create_production_app() -> FastAPI:
    settings = ProductionSettings()
    app = create_app(
        settings,
        geocoder=NominatimGeocoder(settings.geocoder_url),
        router=OsrmRouter(settings.router_url),
        mailer=SmtpMailer(SmtpSettings()),
    )
    freeze_startup_objects()
    return app
