{% extends "layout.html" %}
{% macro render_section(heading, paragraph) -%}
<h2 style="margin:24px 0 4px;font-size:17px">{{ heading }}</h2>
<p style="margin:0;color:#596273;font-size:15px">{{ paragraph }}</p>
{%- endmacro %}
{% block title %}{{ text.title }}{% endblock %}
{% block content %}
<p>{{ text.introduction }}</p>
<ol style="margin:0;padding:12px 16px 12px 40px;border-radius:14px;background:#EEF0F4;font-weight:600">
  {% for step in text.steps %}<li style="padding:4px 0">{{ step }}</li>{% endfor %}
</ol>
{{ render_section(text.deleted_heading, text.deleted) }}
{{ render_section(text.kept_heading, text.kept) }}
{{ render_section(text.contact_heading, text.contact) }}
<div style="overflow-wrap:anywhere">{{ render_button("mailto:" ~ support_email, support_email) }}</div>
<p style="display:flex;justify-content:space-between;gap:16px;margin:0;font-size:14px;font-weight:700">
  <a href="{{ website_url }}" style="padding:12px 0;color:#1A57D6">{{ text.website }}</a>
  <a href="?locale={{ text.other_locale }}" lang="{{ text.other_locale }}" style="padding:12px 0;color:#1A57D6">{{ text.other_language }}</a>
</p>
{% endblock %}
