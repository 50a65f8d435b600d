from sutura.schemas import ApiModel


class OptionResponse(ApiModel):
    value: str
    label: str
