import gc


def freeze_startup_objects() -> None:
    """Exempt the imported modules from garbage collection, which would scan them in requests."""
    gc.collect()
    gc.freeze()
