from pinroute.errors import InvalidRequestError, ServiceUnavailableError


class StartUnreachableError(InvalidRequestError):
    code = "start_unreachable"


class RouterUnavailableError(ServiceUnavailableError):
    code = "router_unavailable"


class SolverBusyError(ServiceUnavailableError):
    code = "solver_busy"


class RoutingTimeoutError(ServiceUnavailableError):
    code = "routing_timeout"
