{#- Styles are inline because mail clients drop style sheets. -#}
{% macro render_button(href, label) -%}
<a href="{{ href }}" style="display:block;margin:24px 0;padding:16px;border-radius:16px;background:#1D61E7;color:#FFFFFF;font-weight:700;text-align:center;text-decoration:none">{{ label }}</a>
{%- endmacro -%}
<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %}</title>
  </head>
  <body style="margin:0;padding:40px 20px;background:#F5F6F8;color:#111827;font:16px/1.5 system-ui,sans-serif">
    <div style="max-width:400px;margin:0 auto;padding:32px 24px;border-radius:24px;background:#FFFFFF">
      <p style="margin:0;color:#1A57D6;font-weight:800">Shirube</p>
      <h1 style="margin:4px 0 12px;font-size:24px;line-height:1.25">{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </div>
  </body>
</html>
