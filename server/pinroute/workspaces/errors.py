from pinroute.errors import ApiError, ConflictError, ForbiddenError, NotFoundError


class MembershipEndedError(ForbiddenError):
    """Makes the app wipe its copy of the workspace."""

    code = "membership_ended"


class NotAMemberError(ForbiddenError):
    code = "not_a_member"


class OwnerRequiredError(ForbiddenError):
    code = "owner_required"


class WorkspaceIdTakenError(ConflictError):
    code = "workspace_id_taken"


class OwnershipTransferRequiredError(ConflictError):
    code = "ownership_transfer_required"


class AlreadyMemberError(ConflictError):
    code = "already_member"


class MemberNotFoundError(NotFoundError):
    code = "member_not_found"


class InviteNotFoundError(NotFoundError):
    code = "invite_not_found"


class InvalidInviteCodeError(ApiError):
    code = "invalid_invite_code"
