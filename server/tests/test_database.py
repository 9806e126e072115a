import asyncio

from tests.helpers import get_error, get_workspace, run_concurrently


def test_more_requests_than_threads_and_connections_all_succeed(client, workspace, owner):
    responses = run_concurrently(lambda _: get_workspace(client, workspace, owner), range(150))

    assert {response.status_code for response in responses} == {200}


def test_request_times_out_while_the_pool_is_exhausted(app, client, monkeypatch):
    monkeypatch.setattr("pinroute.database.POOL_TIMEOUT_SECONDS", 0.01)
    app.state.session_semaphore = asyncio.Semaphore(0)

    assert get_error(client.get("/health")) == (503, "service_unavailable")
