"""The production entry of the worker and the scheduler: `celery --app pinroute.worker`."""

from pinroute.celery_app import create_celery_app
from pinroute.database import create_database_engine
from pinroute.mail.smtp import SmtpMailer
from pinroute.settings import Settings, SmtpSettings

settings = Settings()
app = create_celery_app(
    settings, create_database_engine(settings.database_url), SmtpMailer(SmtpSettings())
)
