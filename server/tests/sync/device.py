import json
from uuid import uuid4

from pinroute.sync.entities import ENTITIES


class Device:
    """A minimal sync client that keeps its cursor and the records that it has pulled."""

    def __init__(self, client, account, workspace):
        self.client = client
        self.account = account
        self.workspace_id = str(workspace.id)
        self.device_id = str(uuid4())
        self.cursor = None
        self.records = {entity: {} for entity in ENTITIES}

    def send_request(self, *ops, **request_fields):
        """Return the HTTP response without storing it, as if it were lost."""
        body = {
            "workspaceId": self.workspace_id,
            "deviceId": self.device_id,
            "cursor": self.cursor,
            "ops": ops,
        }
        return self.send_body(json.dumps(body | request_fields))

    def send_body(self, body):
        headers = self.account.headers | {"Content-Type": "application/json"}
        return self.client.post("/sync", content=body, headers=headers)

    def sync_page(self, *ops, **request_fields):
        response = self.send_request(*ops, **request_fields)
        assert response.status_code == 200, response.text
        page = response.json()
        self.cursor = page["cursor"]
        for name, entity in ENTITIES.items():
            if page["reset"] == "cursor_expired":
                self.records[name].clear()
            for record in page["changes"][entity.plural_name]:
                self.records[name][record["id"]] = record
        return page

    def push_ops(self, *ops):
        """Push ops that must all be applied."""
        results = self.sync_page(*ops)["results"]
        assert [result["status"] for result in results] == ["applied"] * len(ops), results

    def get_rejection_code(self, op):
        return self.sync_page(op)["results"][0].get("code")

    def pull_records(self):
        while self.sync_page()["hasMore"]:
            pass
        return self.records

    def pull_record(self, entity, record_id):
        return self.pull_records()[entity][record_id]
