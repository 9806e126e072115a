from dev.settings import load_jwt_secret


def test_jwt_secret_survives_a_restart(tmp_path):
    assert load_jwt_secret(tmp_path / "secret") == load_jwt_secret(tmp_path / "secret")


def test_jwt_secret_differs_between_checkouts(tmp_path):
    assert load_jwt_secret(tmp_path / "first") != load_jwt_secret(tmp_path / "second")
