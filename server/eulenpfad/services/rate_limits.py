"""Each action has a tight limit per account and a wide one per IP address, which a class shares."""

import math
import time
from dataclasses import dataclass

import limits
from flask import request
from limits.strategies import FixedWindowRateLimiter

from eulenpfad.collaborators import get_collaborators
from eulenpfad.config import get_settings
from eulenpfad.errors import ApiError, ErrorCode


@dataclass(frozen=True)
class RateLimit:
    action: str
    per_account: limits.RateLimitItem


REGISTRATION = RateLimit("registration", limits.parse("10 per 15 minutes"))
LOGIN = RateLimit("login", limits.parse("10 per 15 minutes"))
PASSWORD_CHANGE = RateLimit("password_change", limits.parse("10 per 15 minutes"))
RESET_CODE_REQUEST = RateLimit("reset_code_request", limits.parse("5 per hour"))
RESET_CODE_ENTRY = RateLimit("reset_code_entry", limits.parse("10 per hour"))
INVITE_CODE_ENTRY = RateLimit("invite_code_entry", limits.parse("20 per 15 minutes"))


def get_limiter() -> FixedWindowRateLimiter:
    return FixedWindowRateLimiter(get_collaborators().rate_limit_storage)


def count_request(limit: limits.RateLimitItem, *keys: str) -> None:
    limiter = get_limiter()
    if not limiter.hit(limit, *keys):
        wait_seconds = math.ceil(limiter.get_window_stats(limit, *keys).reset_time - time.time())
        raise ApiError(ErrorCode.RATE_LIMITED, headers={"Retry-After": str(max(wait_seconds, 1))})


def enforce_limit(rate_limit: RateLimit, account_key: str) -> None:
    per_ip = limits.parse(get_settings().ip_rate_limit)
    count_request(per_ip, rate_limit.action, "ip", str(request.remote_addr))
    count_request(rate_limit.per_account, rate_limit.action, "account", account_key)


def reset_limit(rate_limit: RateLimit, account_key: str) -> None:
    get_limiter().clear(rate_limit.per_account, rate_limit.action, "account", account_key)
