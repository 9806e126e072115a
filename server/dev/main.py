"""The dev entry: prepares the database and serves the API with fakes for external services."""

import argparse
import sys

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from dev.console_mailer import ConsoleMailer
from dev.database import add_database_suffix, drop_database, prepare_database
from dev.demo_team import format_test_logins, seed_demo_team
from dev.fake_geocoder import FakeGeocoder
from dev.fake_router import FakeRouter
from dev.mail_inbox import create_inbox_router
from dev.settings import DevSettings
from pinroute.app import create_app
from pinroute.garbage_collection import freeze_startup_objects
from pinroute.geocoding.nominatim import NominatimGeocoder
from pinroute.routing.osrm import OsrmRouter


def create_dev_app(settings: DevSettings) -> FastAPI:
    geocoder = NominatimGeocoder(settings.geocoder_url) if settings.geocoder_url else FakeGeocoder()
    router = OsrmRouter(settings.router_url) if settings.router_url else FakeRouter()
    mailer = ConsoleMailer()
    app = create_app(settings, geocoder, router, mailer)
    app.state.celery_app.conf.task_always_eager = True
    app.include_router(create_inbox_router(mailer))
    # Only the browser preview needs CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--scratch-database",
        metavar="SUFFIX",
        help="serve a fresh database, named like the one in DATABASE_URL plus _SUFFIX",
    )
    parser.add_argument(
        "--keep-data", action="store_true", help="reuse the scratch database of an earlier run"
    )
    arguments = parser.parse_args()
    settings = DevSettings()
    try:
        if suffix := arguments.scratch_database:
            settings.database_url = add_database_suffix(settings.database_url, suffix)
            if not arguments.keep_data:
                drop_database(settings.database_url)
        prepare_database(settings.database_url)
    except OperationalError:
        sys.exit(
            f"Cannot connect to {make_url(settings.database_url)}: start PostgreSQL, "
            "or set DATABASE_URL to postgresql://USER:PASSWORD@HOST:PORT/DATABASE."
        )
    app = create_dev_app(settings)
    seed_demo_team(app.state.engine, settings)
    print(format_test_logins(), flush=True)
    freeze_startup_objects()
    uvicorn.run(app, host=settings.host, port=settings.port, log_level="warning")


if __name__ == "__main__":
    main()
