"""The application factory."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from pinroute import health
from pinroute.auth import account_endpoints
from pinroute.auth import endpoints as auth_endpoints
from pinroute.body_limit import BodyLimitMiddleware
from pinroute.celery_app import create_celery_app
from pinroute.database import POOL_SIZE, create_database_engine
from pinroute.error_handlers import register_error_handlers
from pinroute.geocoding import endpoints as geocoding_endpoints
from pinroute.geocoding.geocoder import Geocoder
from pinroute.mail.mailer import Mailer
from pinroute.photos import endpoints as photo_endpoints
from pinroute.rate_limiter import RateLimiter
from pinroute.routing import endpoints as routing_endpoints
from pinroute.routing.router import Router
from pinroute.schemas import ErrorBody
from pinroute.settings import Settings
from pinroute.sync import endpoints as sync_endpoints
from pinroute.workspaces import endpoints as workspace_endpoints
from pinroute.workspaces import invite_endpoints


def create_app(settings: Settings, geocoder: Geocoder, router: Router, mailer: Mailer) -> FastAPI:
    app = FastAPI(
        title="Pinroute API",
        version="1.0.0",
        # The documentation pages load their scripts from a third-party CDN.
        docs_url=None,
        redoc_url=None,
        lifespan=manage_lifespan,
        generate_unique_id_function=get_operation_id,
        responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
    )
    app.state.settings = settings
    app.state.engine = create_database_engine(settings.database_url)
    app.state.session_semaphore = asyncio.Semaphore(POOL_SIZE)
    app.state.rate_limiter = RateLimiter(settings.redis_url)
    app.state.geocoder = geocoder
    app.state.router = router
    app.state.celery_app = create_celery_app(settings, app.state.engine, mailer)

    app.add_middleware(BodyLimitMiddleware, max_body_bytes=settings.max_body_bytes)
    register_error_handlers(app)

    # Routes are matched in order, and most requests are syncs.
    app.include_router(sync_endpoints.router)
    app.include_router(health.router)
    app.include_router(auth_endpoints.router)
    app.include_router(account_endpoints.router)
    app.include_router(workspace_endpoints.router)
    app.include_router(invite_endpoints.router)
    app.include_router(geocoding_endpoints.router)
    app.include_router(routing_endpoints.router)
    app.include_router(photo_endpoints.router)
    return app


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    yield
    app.state.engine.dispose()


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)
