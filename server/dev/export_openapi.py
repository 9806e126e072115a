"""Prints the OpenAPI document. Opens no database connection."""

import json

from dev.main import create_dev_app
from dev.settings import DevSettings

if __name__ == "__main__":
    print(json.dumps(create_dev_app(DevSettings()).openapi(), indent=2))
