"""Renders the mail bodies and web pages in `shirube/templates`."""

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

environment = Environment(
    loader=PackageLoader("shirube"), autoescape=select_autoescape(), undefined=StrictUndefined
)


def render_template(template_name: str, **variables: object) -> str:
    return environment.get_template(template_name).render(variables)
