"""Run `python -m pinroute.sync.start_epoch` after a database restore, before starting the API."""

from sqlmodel import Session

from pinroute.database import create_database_engine
from pinroute.settings import DatabaseSettings
from pinroute.sync.epochs import start_new_epoch


def main() -> None:
    engine = create_database_engine(DatabaseSettings().database_url)
    with Session(engine) as session:
        print(f"Started sync epoch {start_new_epoch(session)}.")
    engine.dispose()


if __name__ == "__main__":
    main()
