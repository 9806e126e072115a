"""The rules of the pipeline's stages."""

from pinroute.sync.conditions import IS_NOT_DELETED, has_field_value
from pinroute.sync.entities import RecordKey
from pinroute.sync.errors import OpRejectedError
from pinroute.sync.merge.state import Record
from pinroute.sync.store import RecordStore

MIN_STAGE_COUNT = 2
MAX_STAGE_COUNT = 12


def list_stages(store: RecordStore) -> list[Record]:
    stages = store.find_records("stage", IS_NOT_DELETED)
    return sorted(stages, key=lambda stage: (stage.values["order"], stage.id))


def get_first_stage_id(store: RecordStore) -> str:
    stages = list_stages(store)
    if not stages:
        raise OpRejectedError("invalid_reference", "the workspace has no stage")
    return stages[0].id


def check_stage_addition(store: RecordStore) -> None:
    if len(list_stages(store)) >= MAX_STAGE_COUNT:
        message = f"a workspace can have at most {MAX_STAGE_COUNT} stages"
        raise OpRejectedError("too_many_stages", message)


def check_stage_deletion(store: RecordStore, stage_id: str) -> None:
    if len(list_stages(store)) <= MIN_STAGE_COUNT:
        message = f"a workspace must keep at least {MIN_STAGE_COUNT} stages"
        raise OpRejectedError("too_few_stages", message)
    # The app hides the deals of a deleted contact, so the user could not move them.
    deals = store.find_records("deal", IS_NOT_DELETED, has_field_value("stageId", [stage_id]))
    contact_keys = [RecordKey("contact", deal.values["contactId"]) for deal in deals]
    store.preload_records(contact_keys)
    contacts = (store.get_record(key) for key in contact_keys)
    if any(contact and not contact.is_deleted for contact in contacts):
        raise OpRejectedError("stage_not_empty", f"stage {stage_id} still holds deals")


def move_deals_to_first_stage(store: RecordStore, deleted_stage_id: str) -> None:
    """Give the hidden deals of a deleted stage a stage to be restored into."""
    if deals := store.find_records("deal", has_field_value("stageId", [deleted_stage_id])):
        first_stage_id = get_first_stage_id(store)
        for deal in deals:
            deal.values["stageId"] = first_stage_id
            store.save_record(deal)
