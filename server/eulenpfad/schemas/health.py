from typing import Literal

from eulenpfad.schemas.common import ApiModel


class Health(ApiModel):
    status: Literal["ok"]
