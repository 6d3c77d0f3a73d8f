"""Route protection. The store and the role come from the bearer token alone."""

from collections.abc import Callable
from functools import wraps
from typing import Any

from flask import g, request

from awning.auth.tokens import authenticate_token
from awning.errors import ApiError
from awning.stores.context import Actor
from awning.stores.models import Role

View = Callable[..., Any]


def get_bearer_token() -> str:
    return (request.authorization and request.authorization.token) or ""


def get_current_actor() -> Actor:
    actor: Actor = g.actor
    return actor


def check_role(role: Role, allowed_roles: tuple[Role, ...]) -> None:
    if role not in allowed_roles:
        raise ApiError(403, "forbidden", f"role={role} is not one of {', '.join(allowed_roles)}")


def require_role(*allowed_roles: Role) -> Callable[[View], View]:
    def decorate_view(view: View) -> View:
        @wraps(view)
        def call_view(*args: Any, **kwargs: Any) -> Any:
            g.actor = authenticate_token(get_bearer_token())
            check_role(g.actor.role, allowed_roles)
            return view(*args, **kwargs)

        return call_view

    return decorate_view
