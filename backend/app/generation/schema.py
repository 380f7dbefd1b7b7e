"""Base model and field types shared by the schemas of the data files."""

from string import Formatter
from typing import Annotated, get_args

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, StringConstraints

Sentence = Annotated[str, StringConstraints(pattern=r"^[A-Z][^{}!?—'\"\n]*\.$")]
Question = Annotated[str, StringConstraints(pattern=r"^[A-Z][^{}!?.—'\"\n]*\?$")]
Phrase = Annotated[str, StringConstraints(pattern=r"^[^{}!?.:;—'\"\n]*[a-z]$")]
WordSet = Annotated[frozenset[str], BeforeValidator(str.split)]


class DataModel(BaseModel):
    """Immutable model that rejects unknown keys."""

    model_config = ConfigDict(frozen=True, extra="forbid")


def require_keys(literal_type: object) -> AfterValidator:
    """Return a validator that requires a mapping to have every value of `literal_type` as a key."""

    def validate_keys(mapping: dict[str, object]) -> dict[str, object]:
        missing_keys = set(get_args(literal_type)) - set(mapping)
        if missing_keys:
            raise ValueError(f"mapping is missing the keys {sorted(missing_keys)}")
        return mapping

    return AfterValidator(validate_keys)


def allow_placeholders(*allowed_names: str) -> AfterValidator:
    """Return a validator for a non-empty tuple of templates that use only `allowed_names`."""

    def validate_templates(templates: tuple[str, ...]) -> tuple[str, ...]:
        if not templates:
            raise ValueError("templates must not be empty")
        for template in templates:
            for _, name, _, _ in Formatter().parse(template):
                if name is not None and name not in allowed_names:
                    raise ValueError(f"placeholder {name!r} is not one of {allowed_names}")
        return templates

    return AfterValidator(validate_templates)
